import type { Param, TestRef } from '@vialdesk/domain/contracts/lab-tests';
import { toAmount } from '@vialdesk/domain/money/amount';
import { chosen, described, measured } from './parameters';

type Define = (
  code: string,
  name: string,
  price: number,
  hours: number,
  params: Param[],
) => TestRef;

function from(specimen: string): Define {
  return (code, name, price, tatHours, params) => ({
    code,
    name,
    price: toAmount(price),
    tatHours,
    specimen,
    params,
  });
}

const blood = from('EDTA blood');
const serum = from('Serum');
const plasma = from('Fluoride plasma');

const haemoglobin = measured('Haemoglobin', 'g/dL', '12.0..16.0', '7.0..20.0');
const creatinine = measured('Creatinine', 'mg/dL', '0.60..1.20', '..5.00');
const grades = ['Nil', 'Trace', '1+', '2+', '3+'] as const;

/** Common tests with typical adult ranges. Sample data: a real lab's come with each booking. */
export const catalogue: TestRef[] = [
  blood('CBC', 'CBC', 350, 6, [
    haemoglobin,
    measured('Total leucocytes', '/µL', '4000..11000', '2000..30000'),
    measured('Red cells', 'million/µL', '4.20..5.50'),
    measured('Haematocrit', '%', '36.0..48.0', '20.0..60.0'),
    measured('MCV', 'fL', '83.0..101.0'),
    measured('MCH', 'pg', '27.0..32.0'),
    measured('RDW', '%', '11.6..14.0'),
    measured('Platelets', '/µL', '150000..410000', '20000..1000000'),
  ]),
  blood('HB', 'Haemoglobin', 120, 4, [haemoglobin]),
  blood('ESR', 'ESR', 120, 4, [measured('ESR', 'mm/h', '0..20')]),
  blood('HBA1C', 'HbA1c', 500, 8, [measured('HbA1c', '%', '4.0..5.6')]),
  blood('MP', 'Malaria antigen', 550, 4, [
    chosen('P. falciparum', 'Negative', 'Positive'),
    chosen('P. vivax', 'Negative', 'Positive'),
  ]),
  plasma('FBS', 'Fasting glucose', 80, 4, [
    measured('Fasting glucose', 'mg/dL', '70..100', '45..500'),
  ]),
  plasma('PPBS', 'Post-meal glucose', 80, 4, [
    measured('Post-meal glucose', 'mg/dL', '70..140', '45..500'),
  ]),
  serum('LIPID', 'Lipid profile', 650, 8, [
    measured('Total cholesterol', 'mg/dL', '..200'),
    measured('Triglycerides', 'mg/dL', '..150'),
    measured('HDL cholesterol', 'mg/dL', '40..'),
    measured('LDL cholesterol', 'mg/dL', '..100'),
  ]),
  serum('LFT', 'Liver function', 700, 8, [
    measured('Total bilirubin', 'mg/dL', '0.30..1.20', '..15.00'),
    measured('Direct bilirubin', 'mg/dL', '..0.30'),
    measured('SGOT', 'U/L', '..40'),
    measured('SGPT', 'U/L', '..41'),
    measured('Alkaline phosphatase', 'U/L', '40..129'),
    measured('Total protein', 'g/dL', '6.4..8.3'),
    measured('Albumin', 'g/dL', '3.5..5.2'),
  ]),
  serum('KFT', 'Kidney function', 650, 8, [
    measured('Urea', 'mg/dL', '17..43', '..200'),
    creatinine,
    measured('Uric acid', 'mg/dL', '2.6..7.2', '..13.0'),
  ]),
  serum('CREAT', 'Creatinine', 180, 4, [creatinine]),
  serum('ELEC', 'Electrolytes', 450, 4, [
    measured('Sodium', 'mmol/L', '135..145', '120..160'),
    measured('Potassium', 'mmol/L', '3.5..5.1', '2.9..6.0'),
    measured('Chloride', 'mmol/L', '98..107'),
  ]),
  serum('TFT', 'Thyroid profile', 550, 12, [
    measured('Total T3', 'ng/dL', '80..200'),
    measured('Total T4', 'µg/dL', '5.1..14.1'),
    measured('TSH', 'µIU/mL', '0.27..4.20'),
  ]),
  serum('VITD', 'Vitamin D', 1100, 24, [measured('25-OH vitamin D', 'ng/mL', '30.0..100.0')]),
  serum('B12', 'Vitamin B12', 900, 24, [measured('Vitamin B12', 'pg/mL', '211..911')]),
  serum('CA', 'Calcium', 180, 6, [measured('Calcium', 'mg/dL', '8.6..10.2', '6.5..13.0')]),
  serum('IRON', 'Iron studies', 950, 12, [
    measured('Iron', 'µg/dL', '50..170'),
    measured('TIBC', 'µg/dL', '250..450'),
    measured('Ferritin', 'ng/mL', '15..300'),
  ]),
  serum('CRP', 'CRP', 400, 6, [measured('C-reactive protein', 'mg/L', '..5.0')]),
  serum('HBSAG', 'HBsAg', 400, 8, [chosen('HBsAg', 'Non-reactive', 'Reactive')]),
  serum('NS1', 'Dengue NS1', 600, 6, [chosen('Dengue NS1 antigen', 'Negative', 'Positive')]),
  serum('WIDAL', 'Widal', 250, 6, [
    chosen('S. Typhi O', 'Below 1:80', '1:80', '1:160', '1:320'),
    chosen('S. Typhi H', 'Below 1:160', '1:160', '1:320'),
  ]),
  serum('RF', 'Rheumatoid factor', 500, 8, [measured('Rheumatoid factor', 'IU/mL', '..14')]),
  from('Citrate plasma')('PT', 'PT with INR', 380, 4, [
    measured('Prothrombin time', 's', '11.0..13.5'),
    measured('INR', '', '0.80..1.20', '..5.00'),
  ]),
  from('Heparin blood')('ABG', 'Blood gases', 1000, 2, [
    measured('pCO2', 'mmHg', '35..45', '20..70'),
    measured('Bicarbonate', 'mmol/L', '22.0..26.0', '10.0..40.0'),
    measured('Base excess', 'mmol/L', '-2.0..2.0'),
  ]),
  from('Urine')('URINE', 'Urine routine', 150, 4, [
    measured('Urine pH', '', '5.0..8.0'),
    chosen('Urine protein', ...grades),
    chosen('Urine sugar', ...grades),
    measured('Pus cells', '/hpf', '0..5'),
    described('Microscopy'),
  ]),
];
