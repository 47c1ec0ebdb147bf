import sharp from 'sharp';

const PAGE = '#0B0F14';
const CLEAR = '#00000000';

// Android crops an adaptive icon to its middle two thirds.
const PICTURES = [
  {
    file: 'assets/icon.png',
    width: 1024,
    height: 1024,
    logo: 780,
    background: PAGE,
  },
  {
    file: 'assets/adaptive-icon.png',
    width: 1024,
    height: 1024,
    logo: 600,
    background: CLEAR,
  },
  {
    file: 'assets/splash.png',
    width: 512,
    height: 512,
    logo: 512,
    background: CLEAR,
  },
  {
    file: 'assets/logo.png',
    width: 216,
    height: 216,
    logo: 216,
    background: CLEAR,
  },
  {
    file: 'assets/favicon.png',
    width: 48,
    height: 48,
    logo: 44,
    background: PAGE,
  },
  {
    file: 'public/card.png',
    width: 1200,
    height: 630,
    logo: 440,
    background: PAGE,
  },
];

async function draw({
  file,
  width,
  height,
  logo,
  background,
}: (typeof PICTURES)[number]) {
  const input = await sharp('assets/logo.svg', { density: 200 })
    .resize(logo)
    .toBuffer();
  await sharp({ create: { width, height, channels: 4, background } })
    .composite([{ input }])
    .png({ palette: true })
    .toFile(file);
  console.log(file);
}

void Promise.all(PICTURES.map(draw));
