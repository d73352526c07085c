import { logCall } from './alerts';
import { acceptBooking, rejectBooking } from './bookings';
import { saveResults, takeStep } from './orders';
import { recordCollection, recordUnapplied } from './payments';

/** The writes that a phone can queue, and so the only ones an owner may send for a colleague. */
export const queueable = {
  accept: acceptBooking,
  reject: rejectBooking,
  step: takeStep,
  results: saveResults,
  call: logCall,
  collection: recordCollection,
  unapplied: recordUnapplied,
};
