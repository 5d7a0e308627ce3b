import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {chromium} from '@playwright/test';

import {getChromiumLaunchOptions} from '@bhunadi/dev/scripts/chromium';

const ASSET_DIRECTORY = path.join(__dirname, '../../mobile/assets');
const ICON_SIZE_PX = 1024;

// A launcher may mask an adaptive icon to a circle of 61% of its width.
const ICONS = [
  {fileName: 'icon.png', logoSizePct: 68, css: 'background: #17663A'},
  {fileName: 'adaptive-icon.png', logoSizePct: 47, css: ''},
  {
    fileName: 'monochrome-icon.png',
    logoSizePct: 47,
    css: 'filter: brightness(0)',
  },
  {fileName: 'splash-icon.png', logoSizePct: 76, css: ''},
];

const renderIcons = async (): Promise<void> => {
  const logo = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    viewport: {width: ICON_SIZE_PX, height: ICON_SIZE_PX},
  });
  for (const {fileName, logoSizePct, css} of ICONS) {
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; ${css}">
        <div style="width: ${logoSizePct}%">${logo}</div>
      </body>`,
    );
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, fileName),
      omitBackground: true,
    });
  }
  await browser.close();
};

void renderIcons();
