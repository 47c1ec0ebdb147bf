import QRCode from 'qrcode';
import sharp from 'sharp';

/** An invented code, and the same for ₱589.27. */
export const ANAS_CODE =
  '00020101021127640012com.p2pqrpay0111GXCHPHM2XXX0208999644030417EXAMPLE00000000015204601653036085802PH5905ANA R6005Pasig6304D5E7';
export const ANAS_CODE_FOR_589_27 =
  '00020101021227640012com.p2pqrpay0111GXCHPHM2XXX0208999644030417EXAMPLE00000000015204601653036085406589.275802PH5905ANA R6005Pasig6304C8C0';

/** A wallet app's whole screen, with each of `codes` (text or bytes) drawn `side` pixels wide. */
export function drawWalletScreen(
  codes,
  { side = 600, dark = false, logo = false, turn = 0 } = {},
) {
  const [ink, paper] = dark ? ['#eee', '#15171c'] : ['#0b2a6b', '#fff'];
  const drawn = codes.map((code, index) => {
    const { size, data } = QRCode.create(
      [{ data: Buffer.from(code), mode: 'byte' }],
      { errorCorrectionLevel: logo ? 'Q' : 'M' },
    ).modules;
    const squares = [...data].map((filled, at) =>
      filled ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : '',
    );
    return `<g transform="translate(540 ${900 + index * 800}) rotate(${turn}) scale(${side / size}) translate(${-size / 2} ${-size / 2})">
      <rect x="-2" y="-2" width="${size + 4}" height="${size + 4}" rx="2" fill="${paper}"/>
      <path d="${squares.join('')}" fill="${ink}"/>
      <circle cx="${size / 2}" cy="${size / 2}" r="${logo ? size / 8 : 0}" fill="crimson" stroke="${paper}"/>
    </g>`;
  });
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="2400">
      <rect width="1080" height="2400" fill="${dark ? '#000' : '#0a5ce0'}"/>
      <path d="M60 120h400v40h-400zM240 2200h600v120h-600z" fill="#fff"/>${drawn.join('')}
    </svg>`),
  )
    .jpeg({ quality: 80 })
    .toBuffer();
}
