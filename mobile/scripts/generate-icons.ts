// Draws the gauge as every icon and splash image in assets/.
import path from 'node:path';
import { pointRadial } from 'd3-shape';
import sharp from 'sharp';
import { COLORS } from '../src/ui/theme';

interface Palette {
  expenditure: string;
  intake: string;
  track: string;
  trackOpacity: number;
}

interface ImageSpec {
  /** The gauge's diameter as a fraction of the image's width. */
  scale: number;
  palette: Palette;
  /** The colors at the top and at the bottom. Without them the image is transparent. */
  background?: [string, string];
  pixelSize?: number;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const WHITE = '#FFFFFF';

// Lengths are in a drawing whose gauge has a diameter of 200. Angle 0 points up.
const DIAMETER = 200;
const THICKNESS = 25;
const OUTER_RADIUS = (DIAMETER - THICKNESS) / 2;
const INNER_RADIUS = OUTER_RADIUS - THICKNESS - 6;
const SWEEP_RADIANS = (250 * Math.PI) / 180;
/** The arcs are open at the bottom, so they look centered only when moved down. */
const VERTICAL_OFFSET = 12;

const { light, dark } = COLORS;
const LIGHT_PALETTE = {
  expenditure: light.expenditure,
  intake: light.intake,
  track: light.text,
  trackOpacity: 0.09,
};
const DARK_PALETTE = { expenditure: dark.expenditure, intake: dark.intake, track: WHITE, trackOpacity: 0.14 };
const GRAYSCALE_PALETTE = { expenditure: WHITE, intake: '#B8B8B8', track: WHITE, trackOpacity: 0.18 };
/** Android uses only the alpha channel of these images. */
const MASK_PALETTE = { expenditure: WHITE, intake: WHITE, track: WHITE, trackOpacity: 0.3 };

/** Launchers crop an adaptive icon to as little as the central 61%. */
const ADAPTIVE_ICON_SCALE = 0.47;

const IMAGE_SPECS: Record<string, ImageSpec> = {
  'icon.png': { scale: 0.76, palette: LIGHT_PALETTE, background: [light.surface, light.background] },
  'icon-dark.png': { scale: 0.76, palette: DARK_PALETTE },
  'icon-tinted.png': { scale: 0.76, palette: GRAYSCALE_PALETTE, background: ['#000000', '#000000'] },
  'adaptive-icon.png': { scale: ADAPTIVE_ICON_SCALE, palette: LIGHT_PALETTE },
  'adaptive-icon-monochrome.png': { scale: ADAPTIVE_ICON_SCALE, palette: MASK_PALETTE },
  'notification-icon.png': { scale: 0.92, palette: MASK_PALETTE, pixelSize: 96 },
  'splash.png': { scale: 0.84, palette: LIGHT_PALETTE },
  'splash-dark.png': { scale: 0.84, palette: DARK_PALETTE },
};

function drawArc(radius: number, fraction: number, color: string, opacity = 1): string {
  const startAngle = -SWEEP_RADIANS / 2;
  const sweepAngle = SWEEP_RADIANS * fraction;
  const startPoint = pointRadial(startAngle, radius).join(' ');
  const endPoint = pointRadial(startAngle + sweepAngle, radius).join(' ');
  const largeArcFlag = sweepAngle > Math.PI ? 1 : 0;
  const pathData = `M ${startPoint} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${endPoint}`;
  return `<path d="${pathData}" stroke="${color}" stroke-opacity="${opacity}"/>`;
}

function drawBackground([topColor, bottomColor]: [string, string]): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/>
      <stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>`;
}

function drawImage({ scale, palette, background, pixelSize = 1024 }: ImageSpec): string {
  const size = DIAMETER / scale;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${size} ${size}">
      ${background ? drawBackground(background) : ''}
      <g transform="translate(${size / 2} ${size / 2 + VERTICAL_OFFSET})"
        fill="none" stroke-width="${THICKNESS}" stroke-linecap="round">
        ${drawArc(OUTER_RADIUS, 1, palette.track, palette.trackOpacity)}
        ${drawArc(INNER_RADIUS, 1, palette.track, palette.trackOpacity)}
        ${drawArc(OUTER_RADIUS, 0.84, palette.expenditure)}
        ${drawArc(INNER_RADIUS, 0.64, palette.intake)}
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  for (const [fileName, spec] of Object.entries(IMAGE_SPECS)) {
    const image = sharp(Buffer.from(drawImage(spec)));
    // The App Store rejects an icon with an alpha channel.
    await (spec.background ? image.removeAlpha() : image).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateIcons();
