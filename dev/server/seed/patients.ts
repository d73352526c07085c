import type { putBooking } from '@vialdesk/domain/contracts/bookings';
import type { Sent } from '@vialdesk/domain/contracts/endpoint';
import { sumOf } from '@vialdesk/domain/money/amount';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { catalogue } from './catalogue';
import type { Chance } from './chance';

export const SAMPLE_LAB_ID = 'sunrise';

export type Offer = Sent<typeof putBooking>['body'];

const women = `Meera Iyer, Farida Shaikh, Kavya Reddy, Anjali Banerjee, मीरा अय्यर, लक्ष्मी देवी,
  Sneha Kulkarni, Deepa Menon, Ayesha Siddiqui, Harleen Kaur, Mary Thomas, ಶೋಭಾ ಗೌಡ, Pooja Agarwal,
  Nandini Hegde, సరస్వతి రెడ్డి, Rekha Naik, শ্রাবণী ঘোষ, Divya Pillai, Sunita Yadav, Zoya Merchant,
  Bhavana Murthy, Geetha Krishnan, ലക്ഷ്മി നായർ, Tanvi Deshpande, Rukmini Bhat, Neha Kapoor,
  Shalini Fernandes, Asha Kamath, Ritu Saxena, Padma Subramanian`.split(/,\s+/);

const men = `Ravi K, Joseph D’Souza, Imran Khan, Suresh Patil, Gurpreet Singh, முருகன் செல்வம்,
  Karthik Raman, Abdul Rahman, Venkatesh Prasad, राजेश शर्मा, Nikhil Jain, Thomas Kurian,
  હિતેશ પટેલ, Manjunath Gowda, Arjun Mehta, Sandeep Mishra, ਹਰਜੀਤ ਸਿੰਘ, Debashish Roy, Prakash Shenoy,
  Yusuf Ansari, Ganesh Acharya, Rohit Chauhan, Srinivas Rao, Biswajit Sahoo, Anil Kumar,
  Mohan Das, Tenzin Norbu, Vivek Trivedi, Basavaraj Hiremath, Cyrus Daruwala`.split(/,\s+/);

const patients = [...women, ...men];
const referrers = ['Dr Menon', 'Dr Sunil Bhat', 'Dr Rashmi Pai', 'Dr A. Qureshi'];
const areas = ['Jayanagar', 'JP Nagar', 'Basavanagudi', 'BTM Layout', 'Banashankari'];

/** A booking made at `at`. The patient and the tests' codes are drawn unless they are given. */
export function inventBooking(chance: Chance, at: number, name?: string, codes?: string[]): Offer {
  const patientName = name ?? chance.deal(patients);
  const number = patients.indexOf(patientName);
  // People come back for the same test, which gives their results a previous value.
  const usual = catalogue[(number * 7) % catalogue.length]!.code;
  const wanted = codes ?? [
    usual,
    chance.pick(catalogue).code,
    chance.pick(['CBC', 'FBS', 'LIPID']),
  ];
  const tests = catalogue.filter((test) => wanted.includes(test.code));
  const atHome = chance.happens(0.4);
  const slot = addMinutes(at, chance.whole(30, 75));

  return {
    labId: SAMPLE_LAB_ID,
    type: atHome ? 'home' : 'center',
    address: atHome
      ? `${number + 12}, ${4 + (number % 9)}th Cross, ${areas[number % 5]}, Bengaluru`
      : null,
    patientName,
    patientRef: `patient-${number}`,
    patientAge: 24 + ((number * 27 + 10) % 53),
    patientSex: women.includes(patientName) ? 'F' : 'M',
    patientPhoneMasked: `98XXXXXX${number + 21}`,
    referrerName: referrers[(number + 2) % referrers.length],
    callbackPhone: '+91 80 0000 0000',
    tests,
    amount: sumOf(tests.map((test) => test.price)),
    slotStart: roundToNearestMinutes(slot, { nearestTo: 15 }).toISOString(),
  };
}
