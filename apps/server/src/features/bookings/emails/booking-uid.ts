/** The UID of a booking's iCalendar event. It never changes, and does not depend on the server's address. */
export function getBookingUid(bookingId: string): string {
  return `${bookingId}@meeting-scheduling-admin`;
}
