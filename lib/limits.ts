/** Past any of these, the answer is a refusal that names it. */
export const LIMITS = {
  requestDepth: 12,
  requestValues: 20_000,
  requestCharacters: 200_000,
  textCharacters: 5000,

  signInCodeMinutes: 10,
  signInCodeTries: 5,
  signInCodesPerHour: 5,
  signInMailsPerAddressPerHour: 30,
  signInMailsPerHour: 4800,
  // A whole office, or a mobile carrier's customers, may share one address.
  signInCodesPerNetworkPerHour: 600,

  membersPerGroup: 200,
  guestsPerGroup: 50,
  passesPerLinkPerHour: 200,
  groupsPerPerson: 100,
  wrongInviteCodesPerHour: 10,

  openPlansPerGroup: 50,
  restaurantsPerPlan: 5,
  datesPerPlan: 5,

  guestsPerRsvp: 3,
  namedGuestsPerPlan: 50,
  partySize: 200,
  bookingRequestsPerHour: 10,

  linesPerBill: 300,
  unitsPerLine: 9999,
  dinersPerBill: 200,
  discountsPerBill: 20,
  feesPerBill: 20,
  payersPerBill: 20,
  // These are stored on the bill, which must fit one Firestore document.
  assignmentsPerBill: 4000,
  billCentavos: 10_000_000_00,
  receiptScansPerHour: 60,

  correctionsPerBill: 30,
  paymentCentavos: 1_000_000_000_00,
  paymentsPerDebt: 200,
  // One transaction rewrites them all.
  debtsPerCommand: 1000,

  mailsToOnePersonPerDay: 10,

  downloadBytes: 750_000,
  downloadMinutes: 5,
  downloadsPerHour: 30,
  photoBytes: 8 * 1024 * 1024,
  photoPixels: 50_000_000,
  // Only a baseline JPEG can be shrunk as it is read. Any other may be held whole in memory.
  wholePhotoPixels: 16_000_000,

  searchCharacters: 200,
  filtersPerSearch: 100,
  // What one search instance holds with ease. The metro has far fewer.
  placesInCatalogue: 50_000,

  reviewCharacters: 1000,
  photosPerReview: 6,
  reviewEditDays: 30,
  reviewsPerHour: 20,
  reviewPhotosPerHour: 60,
  reportsPerHour: 30,
} as const;
