import type { SlotsPdfInput } from './pdf/slots-document';

/** The import is dynamic, so that a worker that only parses calendar feeds never loads the PDF renderer. */
export async function renderSlotsPdf(input: SlotsPdfInput): Promise<Uint8Array<ArrayBuffer>> {
  const { renderSlotsDocument } = await import('./pdf/slots-document');
  return renderSlotsDocument(input);
}
