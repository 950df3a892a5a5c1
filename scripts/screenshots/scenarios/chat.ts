import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { demoProjects } from '../../../apps/server/dev/demo/demoRecords';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../Scenario';

const PROJECT_CHAT = /^Storängen VA, etapp 2.*, (Omar|You|Draft)/;
const GROUP_CHAT = /^Hela gänget/;

function createScenario(name: string, ...buttonNames: (string | RegExp)[]): Scenario {
  return { name, role: 'operator', path: '/chat', prepareScreen: (page) => pressButtons(page, ...buttonNames) };
}

/** Replaces the conversation's id on the way, so that the server refuses the message. */
async function sendRejectedMessage(page: Page): Promise<void> {
  const body = 'Kabeln ligger på 60 cm.';
  await page.route('**/messages/*', (route) => route.continue({ postData: { body, conversation_id: randomUUID() } }));
  await pressButtons(page, PROJECT_CHAT);
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await pressButtons(page, /^Send$/);
  await page.getByRole('button', { name: /^Not accepted$/ }).waitFor();
}

export const scenarios: Scenario[] = [
  createScenario('chat-list'),
  { name: 'chat-list-empty', role: 'admin', path: '/chat' },
  createScenario('chat-conversation', PROJECT_CHAT),
  {
    name: 'chat-conversation-offline',
    role: 'operator',
    path: '/chat',
    async prepareScreen(page) {
      await pressButtons(page, PROJECT_CHAT);
      await page.getByRole('textbox', { name: 'Message' }).fill('Ta östra grinden.');
      await page.context().setOffline(true);
      await pressButtons(page, /^Send$/);
    },
  },
  { name: 'chat-rejected', role: 'operator', path: '/chat', prepareScreen: sendRejectedMessage },
  {
    name: 'chat-rejected-reason',
    role: 'operator',
    path: '/chat',
    async prepareScreen(page) {
      await sendRejectedMessage(page);
      await pressButtons(page, /^Not accepted$/);
    },
  },
  {
    name: 'chat-conversation-photo',
    role: 'operator',
    path: '/chat',
    async prepareScreen(page) {
      await pressButtons(page, PROJECT_CHAT);
      await page.getByText('Uppfattat').hover();
      await page.mouse.wheel(0, -2000);
    },
  },
  createScenario('chat-attach', /^Omar Haddad/, 'Attach a photo or file', 'Take photo', 'Take picture', 'Use photo'),
  createScenario('chat-direct', /^Karin Sjöberg/),
  {
    name: 'chat-project-tab',
    role: 'operator',
    path: `/projects/${demoProjects.sewer.id}?tab=chat`,
    prepareScreen: (page) =>
      page.getByRole('textbox', { name: 'Message' }).fill('Jag möter dig vid östra grinden om tio minuter.'),
  },
  createScenario('chat-readers', PROJECT_CHAT, /Read by 2$/),
  createScenario('chat-menu', GROUP_CHAT, 'Chat menu'),
  createScenario('chat-members', GROUP_CHAT, 'Chat menu', /^Members$/),
  createScenario('chat-add-members', GROUP_CHAT, 'Chat menu', /^Members$/, 'Add people'),
  {
    name: 'chat-new-group',
    role: 'operator',
    path: '/conversations/new',
    async prepareScreen(page) {
      for (const name of ['Jonas Holm', 'Lina Åkesson']) await page.getByRole('checkbox', { name }).click();
    },
  },
];
