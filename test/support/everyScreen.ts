/** Each screen of a busy group as its organizer sees it: the path, and words that only its loaded state shows. */
export function everyScreen(ids) {
  const group = `/groups/${ids.groupId}`;
  const [voting, outing, past] = [ids.votingId, ids.outingId, ids.pastId].map(
    (id) => `${group}/plans/${id}`,
  );
  return {
    Home: ['/', /Birthday salu-salo/],
    Search: ['/search', /Ask in English or Taglish/],
    Guide: ['/guide', /Guide picks/],
    Profile: ['/profile', /Edit name and phone/],
    Inbox: ['/inbox', /Decided: Birthday/],
    CreateGroup: ['/new-group', /Family/],
    Join: [`/j/${ids.token}`, /Badminton barkada/],
    Group: [group, /Active plans/],
    Invite: [`${group}/invite`, /Copy code/],
    Members: [`${group}/members`, /Señora Iñiga/],
    NewPlan: [`${group}/new-plan`, /Create plan/],
    Plan: [voting, /^Who voted$/],
    PlanDecided: [outing, /^RSVPs$/],
    PlanDone: [past, /Helm/],
    Booking: [`${outing}/booking`, /A high chair/],
    Restaurant: ['/restaurants/helm', /We will be back/],
    Review: [`${past}/review`, /^Post$/],
    EditReview: [`/reviews/${ids.reviewId}/edit`, /^Save$/],
    BlockedAuthors: ['/blocked', /Nobody is blocked/],
    NewBill: [`${group}/new-bill`, /Scan total/],
    NewBillEditor: [
      `/new-bill/edit?groupId=${ids.groupId}&mode=itemized`,
      /Add a line/,
    ],
    WithWhom: ['/new-bill', /Type the lines/],
    Bill: [`/bills/${ids.draftBillId}`, /Tap what you had/],
    EditBill: [`/bills/${ids.draftBillId}/edit`, /Crispy pata/],
    BillFinal: [`/bills/${ids.finalBillId}`, /Benjamin Santos/],
    Settle: [`/bills/${ids.finalBillId}/settle`, /Marked paid/],
    Balance: [`/balances/${ids.pair}`, /Open bills/],
    GroupBalances: [`${group}/balances`, /Who pays whom/],
    MyBills: ['/my-bills', /Final bills/],
    PaymentDetails: ['/payment-details', /^Add QR code$|^Replace$/],
    NoticeSettings: ['/profile/notifications', /Email me too/],
    DeleteAccount: ['/profile/delete', /Delete my account/],
  };
}
