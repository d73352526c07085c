const param = (key, name, unit, refLow, refHigh, critLow?, critHigh?) => ({
  key,
  name,
  unit,
  refLow,
  refHigh,
  critLow,
  critHigh,
});

export const glucose = {
  code: 'GLU',
  name: 'Fasting glucose',
  price: '200.00',
  tatHours: 4,
  specimen: 'Fluoride plasma',
  params: [param('glucose', 'Glucose', 'mg/dL', '70', '100', '40', '500')],
};

export const electrolytes = {
  code: 'ELEC',
  name: 'Electrolytes',
  price: '500.00',
  tatHours: 4,
  specimen: 'Serum',
  params: [
    param('sodium', 'Sodium', 'mmol/L', '135', '145', '120', '160'),
    param('potassium', 'Potassium', 'mmol/L', '3.5', '5.1', '2.9', '6.0'),
    param('chloride', 'Chloride', 'mmol/L', '98', '107'),
  ],
};

export const bloodCount = {
  code: 'CBC',
  name: 'Complete blood count',
  price: '350.00',
  tatHours: 6,
  specimen: 'EDTA blood',
  params: [
    param('haemoglobin', 'Haemoglobin', 'g/dL', '12.0', '15.5', '7.0', '20.0'),
    param('platelets', 'Platelets', '/µL', '150000', '410000', '20000', '1000000'),
    param('basophils', 'Basophils', '%', '0', '2'),
  ],
};
