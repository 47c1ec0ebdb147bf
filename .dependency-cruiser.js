// Each shipped folder, and the folders of ours that it may import.
const MAY_IMPORT = {
  app: ['screens', 'components', 'hooks', 'services', 'utils', 'theme', 'lib'],
  screens: ['components', 'hooks', 'services', 'utils', 'theme', 'lib'],
  components: ['utils', 'theme', 'lib'],
  hooks: ['services', 'utils', 'lib'],
  services: ['lib'],
  utils: ['lib'],
  theme: [],
  lib: [],
  functions: ['lib', 'data'],
  data: [],
  scripts: ['lib', 'functions'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'test'];

// What each area offers the others in its folder, besides its index, refs and commands.
const OFFERS = {
  lib: {
    account: ['phone', 'user'],
    bills: ['bill', 'claims', 'fields', 'seats', 'wording'],
    groups: ['group', 'guests', 'invite', 'names'],
    guests: ['pass', 'request', 'seats'],
    ledger: [
      'balances',
      'debt',
      'holders',
      'paymentDetails',
      'payments',
      'posting',
      'statement',
    ],
    links: ['preview'],
    notices: ['notice', 'quietHours'],
    outings: ['booking', 'outing'],
    places: ['budget', 'cuisines', 'diets', 'hours', 'landmarks'],
    plans: ['ballot', 'news', 'place', 'plan', 'voting'],
    receipts: ['ocrText', 'ranking', 'reading'],
    reviews: ['summary'],
  },
  functions: {
    account: ['deletion', 'unsubscribe'],
    bills: ['access', 'passOnBills', 'renameDiner', 'storeBill'],
    groups: ['access', 'depart', 'invites', 'joining', 'roster'],
    guests: ['links', 'passes'],
    ledger: ['debts', 'holders', 'posting'],
    migrations: ['format'],
    notices: ['mentions', 'notify', 'remind'],
    outings: ['releaseBooking', 'saveBooking'],
    payqr: ['findPayload'],
    photos: ['encodePhoto', 'photoStore'],
    places: ['bundled', 'openingWeek'],
    plans: ['access', 'proposing', 'transitions'],
    reviews: ['access', 'author'],
    web: ['page'],
  },
  screens: {
    account: ['LegalLinks', 'SignInScreen'],
    bills: ['BillList', 'BillsSection', 'ScanReceiptButton'],
    groups: ['chooseGroup'],
    guests: [
      'BillGuestsSheet',
      'BillSeatNotes',
      'GuestBills',
      'GuestsSection',
      'OneOfThese',
      'SeatRequests',
      'SignInOffer',
    ],
    home: ['GroupList', 'PlanSection', 'useAgenda'],
    money: [
      'BalanceSummary',
      'CorrectionNote',
      'GroupMoney',
      'SettleView',
      'StatementRows',
      'UnloadedBill',
      'useBalances',
    ],
    notices: ['InboxButton', 'RemindButton'],
    outings: [
      'BookingRow',
      'CalendarSettingRow',
      'OutingActions',
      'RsvpControl',
      'RsvpList',
    ],
    payqr: ['MyDetails', 'PayTo', 'PaymentDetailsSheet'],
    photos: ['StoredPhoto'],
    places: [
      'LocationPicker',
      'PlaceCard',
      'PlaceResults',
      'SearchBox',
      'artwork/CuisineArtwork',
      'usePlaceSearch',
    ],
    plans: ['DateLeaf', 'PlanCard'],
    receipts: [
      'ReceiptPhoto',
      'ScanReceiptSheet',
      'ScanStatus',
      'scan',
      'useReceiptCamera',
    ],
    reviews: ['AttendancePanel', 'ReviewList', 'useBlocks'],
    sharing: ['CopyButton', 'links', 'shareMessage'],
  },
};

const layers = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  name: `${folder}-imports`,
  from: { path: `^${folder}/` },
  to: {
    path: FOLDERS.filter((f) => f !== folder && !allowed.includes(f)).map(
      (f) => `^${f}/`,
    ),
  },
}));

const areas = Object.entries(OFFERS).map(([folder, offers]) => ({
  name: 'not-offered',
  from: { path: `^${folder}/([^/]+)/` },
  to: {
    path: `^${folder}/[^/]+/`,
    pathNot: [
      `^${folder}/($1|core)/`,
      `^${folder}/[^/]+/(index|refs|commands)\\.`,
      ...Object.entries(offers).map(
        ([area, files]) => `^${folder}/${area}/(${files.join('|')})\\.`,
      ),
    ],
  },
}));

const circles = { name: 'no-circle', from: {}, to: { circular: true } };

module.exports = {
  forbidden: [circles, ...layers, ...areas].map((rule) => ({
    severity: 'error',
    ...rule,
  })),
  options: {
    tsConfig: { fileName: 'tsconfig.json' },
    // Type imports count too.
    tsPreCompilationDeps: true,
    includeOnly: `^(${FOLDERS.join('|')})/`,
    exclude: '/(dist|public|\\.expo)/',
  },
};
