import sharp from 'sharp';
import { multipart } from './client';

/** A plain picture, for a test to finish with `.jpeg().toBuffer()` or the like. */
export function picture(background = 'gold', width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function disposalFields(lab, fields = {}) {
  return {
    labId: lab.id,
    requesterName: 'Suresh Gowda',
    item: 'Sharps container',
    quantity: '2.5',
    unit: 'kg',
    category: 'biohazard',
    reason: 'Full after the Jayanagar camp',
    ...fields,
  };
}

/** A pending request with a photo in each of the given colours. */
export async function raiseDisposal({ network }, lab, colours = [], fields = {}) {
  const id = crypto.randomUUID();
  let request = await network.ok.put(`/network/disposals/${id}`, disposalFields(lab, fields));
  for (const colour of colours) {
    const photo = multipart(await picture(colour).jpeg().toBuffer(), 'proof.jpg');
    request = await network.ok.post(`/disposals/${id}/photos`, photo);
  }
  return request;
}
