import type { Param } from '@vialdesk/domain/contracts/lab-tests';
import type { Chance } from './chance';

/** Ranges are written `low..high`, with either end left out. */
export function measured(name: string, unit: string, reference: string, critical = '..'): Param {
  const [refLow, refHigh] = reference.split('..');
  const [critLow, critHigh] = critical.split('..');
  return {
    key: name.toLowerCase().replace(/\W+/g, '_'),
    name,
    unit,
    kind: 'numeric',
    refLow: refLow || null,
    refHigh: refHigh || null,
    critLow: critLow || null,
    critHigh: critHigh || null,
    options: [],
  };
}

export function chosen(name: string, normal: string, ...abnormal: string[]): Param {
  const options: Param['options'] = [
    { value: normal, flag: 'normal' },
    ...abnormal.map((value) => ({ value, flag: 'high' as const })),
  ];
  return { ...measured(name, '', '..'), kind: 'choice', options };
}

export function described(name: string): Param {
  return { ...measured(name, '', '..'), kind: 'text' };
}

/** Mostly normal and now and then a little out of range, but never a panic value. */
export function plausibleValue(param: Param, chance: Chance): string {
  if (param.kind === 'text') return 'Nothing abnormal seen';
  if (param.kind === 'choice') {
    return (chance.happens(0.9) ? param.options[0]! : chance.pick(param.options)).value;
  }
  const high = Number(param.refHigh ?? Number(param.refLow) * 1.6);
  const low = Number(param.refLow ?? high / 2);
  const value = chance.happens(0.75)
    ? chance.between(low, high)
    : chance.between(low * 0.92, high * 1.09);
  return value.toFixed((param.refHigh ?? param.refLow)?.split('.')[1]?.length ?? 0);
}
