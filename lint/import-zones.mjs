import { readdirSync } from 'node:fs';

const SOURCE_DIRECTORY = 'mobile/src';

/** The directories under mobile/src that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ['features', 'components', 'hooks', 'actions', 'database', 'services', 'domain', 'ui', 'i18n'],
  features: ['components', 'hooks', 'actions', 'database', 'services', 'domain', 'ui', 'i18n'],
  components: ['hooks', 'actions', 'database', 'services', 'domain', 'ui', 'i18n'],
  hooks: ['actions', 'database', 'services', 'domain', 'ui', 'i18n'],
  actions: ['database', 'services', 'domain', 'i18n'],
  adapters: ['database', 'services', 'domain', 'ui', 'i18n'],
  services: ['database', 'domain', 'ui'],
  database: ['domain'],
  ui: ['domain'],
  i18n: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `${SOURCE_DIRECTORY}/${layer}`,
  from: SOURCE_DIRECTORY,
  except: [layer, ...allowedLayers],
  message: `${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const featureZones = readdirSync(new URL(`../${SOURCE_DIRECTORY}/features`, import.meta.url)).map(
  (feature) => ({
    target: `${SOURCE_DIRECTORY}/features/${feature}`,
    from: `${SOURCE_DIRECTORY}/features`,
    except: [feature],
    message: 'A feature must not import another feature. Move shared code to components or hooks.',
  }),
);

export const IMPORT_ZONES = [
  ...layerZones,
  ...featureZones,
  { target: [SOURCE_DIRECTORY, 'mobile/index.ts'], from: ['mobile/dev', 'mobile/test'] },
  { target: 'server/src', from: ['server/dev', 'server/test'] },
  { target: ['mobile', 'contracts'], from: 'server' },
  { target: ['server', 'contracts'], from: 'mobile' },
];
