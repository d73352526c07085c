import type { Reading } from '../typing';
import { sexes, sexLabels, type Sex } from './terms';

interface Patient {
  patientName: string;
  patientAge: number | null;
  patientSex: Sex | null;
}

export function readSex(typed: string): Reading<Sex> {
  const text = typed.toLowerCase();
  const value = sexes.find((sex) => sex === text || sex[0] === text);
  return value
    ? { ok: true, value }
    : { ok: false, message: 'Use female, male or other (F, M or O).' };
}

/** `34 F`, or as much of it as the network gave. */
export function ageAndSex({ patientAge, patientSex }: Omit<Patient, 'patientName'>): string {
  if (patientAge === null) return patientSex ? sexLabels[patientSex] : '';
  return `${patientAge} ${patientSex ? sexLabels[patientSex][0] : 'y'}`;
}

/** `Meera Iyer · 34 F`, with no line break between the age and the sex. */
export function patientLine(patient: Patient): string {
  return [patient.patientName, ageAndSex(patient).replace(' ', '\u00A0')]
    .filter(Boolean)
    .join(' · ');
}

/** `Meera Iyer · ORD-24081`. Only for what is shown inside the app. */
export function subjectOf(order: { id: string; patientName: string }): string {
  return `${order.patientName} · ${order.id}`;
}
