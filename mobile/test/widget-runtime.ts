import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

export interface WidgetNode {
  type: string;
  props: { text?: string; modifiers?: Record<string, unknown>[]; children?: WidgetNode | WidgetNode[] };
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PACKAGE_DIRECTORY = path.dirname(require.resolve('expo-widgets/package.json'));

/** Runs the script with which the native build bundles the JavaScript runtime of expo-widgets. */
function buildRuntimeBundle(platform: string) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  const scriptPath = path.join(PACKAGE_DIRECTORY, 'scripts/build-bundle.mjs');
  try {
    execFileSync(process.execPath, [scriptPath, PROJECT_DIRECTORY, platform, bundlePath], {
      env: {
        ...process.env,
        NODE_ENV: 'production',
        APP_VARIANT: 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: 'pipe',
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Evaluates a serialized layout as a phone does: in an empty context that holds only the runtime. */
export function createWidgetRenderer(platform: string, layoutSource: string) {
  const context = createContext();
  runInContext(buildRuntimeBundle(platform), context);
  runInContext(`globalThis.__expoWidgetLayout = (${layoutSource})`, context);
  return (props: object, environment: object): WidgetNode =>
    JSON.parse(JSON.stringify(context.__expoWidgetRender(props, environment)));
}

export function listWidgetNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...[node.props.children ?? []].flat().flatMap(listWidgetNodes)];
}

export function listWidgetTexts(node: WidgetNode) {
  return listWidgetNodes(node).flatMap(({ props }) => props.text || []);
}
