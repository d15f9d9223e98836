import type { ReactElement } from 'react';
import type { BarcodeCameraProps, BarcodeScanner } from '../../src/services/barcode-scanner';
import type { FakeBarcodeScanner } from '../fakes/fake-barcode-scanner';
import { SAMPLE_BARCODES } from '../fakes/fake-product-database';

const BAR_AND_GAP_WIDTHS = '2 2 2 5 3 2 2 3 6 2 2 4 4 2 2 2 5 3 2 6 3 2';

/** Draws a package where the phone shows the camera's picture. A click on it scans a sample product. */
export function createDrawnBarcodeScanner(fakeScanner: FakeBarcodeScanner): BarcodeScanner {
  function DrawnBarcodeCamera(props: BarcodeCameraProps): ReactElement {
    return (
      <>
        <fakeScanner.BarcodeCamera {...props} />
        <svg
          aria-hidden
          viewBox="-180 -180 360 360"
          preserveAspectRatio="xMidYMid slice"
          onClick={() => fakeScanner.presentBarcode(SAMPLE_BARCODES.granola)}
          style={{
            position: 'absolute',
            width: '100%',
            height: '100%',
            cursor: 'pointer',
            background: '#3B342C',
            filter: props.isTorchOn ? 'brightness(1.25)' : undefined,
          }}
        >
          <g transform="rotate(-3)">
            <rect x={-150} y={-220} width={300} height={340} rx={14} fill="#96683A" />
            <rect x={-80} y={-42} width={160} height={84} rx={5} fill="#EFECE4" />
            <path d="M-66 0H66" stroke="#1B1B1B" strokeWidth={58} strokeDasharray={BAR_AND_GAP_WIDTHS} />
          </g>
        </svg>
      </>
    );
  }

  return { ...fakeScanner, BarcodeCamera: DrawnBarcodeCamera };
}
