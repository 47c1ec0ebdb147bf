import { drawReceipt } from '@/test/support/receipts';

export const drawSampleReceipt = () =>
  drawReceipt({
    items: [
      { label: 'Crispy Sisig', qty: 1, total: 385_00 },
      { label: 'Sinigang na Baboy', qty: 1, total: 520_00 },
      { label: 'Kare-Kare', qty: 1, total: 645_00 },
      { label: 'Garlic Rice', qty: 4, total: 260_00 },
      { label: 'Pale Pilsen', qty: 6, total: 660_00 },
      { label: 'Halo-Halo', qty: 2, total: 390_00 },
    ],
    serviceCharge: 255_36,
  });
