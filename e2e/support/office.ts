import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { freePort } from '@backend/core/network';
import { runCli, startServerProcess, type ServerProcess } from '../../bench/support/serverProcess';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });

/** Each test gets the real service, empty, and an editor who has just followed the printed link. */
export const test = base.extend<{ server: ServerProcess & { editorLink: string }; office: Page }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
  async server({}, provide) {
    const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'office-')), PORT: `${await freePort()}` };
    const { stdout } = await runCli(['editor', 'editor@example.com'], env);
    const server = await startServerProcess(env);
    await provide({ ...server, editorLink: stdout.match(/http\S+/)![0] });
    await server.stop();
    await rm(env.DATA_DIR, { recursive: true });
  },
  baseURL: ({ server }, provide) => provide(server.url),
  async office({ browser, server }, provide) {
    const office = await (await browser.newContext({ viewport: { width: 1200, height: 800 } })).newPage();
    await office.goto(server.editorLink);
    await office.getByLabel('Password').fill("the editor's password");
    await button(office, 'Set password').click();
    await provide(office);
    await office.context().close();
  },
});

export async function preview(office: Page, ...rows: string[]) {
  const buffer = Buffer.from(rows.join('\n'));
  await office.getByLabel('File').setInputFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer });
  await button(office, 'Preview').click();
  await expect(office.getByText('This is a preview.')).toBeVisible({ timeout: 120_000 });
}

export async function upload(office: Page, ...rows: string[]) {
  await preview(office, ...rows);
  await button(office, 'Apply').click();
  await expect(office.getByText('The file is imported.')).toBeVisible();
}

/** From the next page on, the device's camera sees this picture. */
export const holdUpToCamera = (office: Page, picture: Buffer) =>
  office.addInitScript(
    (src) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src });
        await image.decode();
        const view = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
        setInterval(() => {
          const context = Object.assign(view.getContext('2d')!, { fillStyle: 'white' });
          context.fillRect(0, 0, 640, 480);
          context.drawImage(image, 170, 90);
        }, 100);
        return view.captureStream();
      };
    },
    `data:image/png;base64,${picture.toString('base64')}`,
  );
