import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

function getPlaceholders(message: string): string {
  const names = Array.from(message.matchAll(/\{(\w+)(?:\}|, )/g), (match) => match[1]);
  return [...new Set(names)].sort().join();
}

process.chdir('apps/mobile');
const configuration = getConfig();
const problems: string[] = [];

for (const catalog of await getCatalogs(configuration)) {
  const sourceMessages = await catalog.collect();
  if (!sourceMessages) throw new Error(`message extraction failed for catalog ${catalog.path}`);

  for (const locale of configuration.locales) {
    const translations = (await catalog.read(locale)) ?? {};
    for (const [id, { message = id }] of Object.entries(sourceMessages)) {
      const translation = translations[id]?.translation;
      if (!translation) problems.push(`${locale}: no translation of "${message}"`);
      else if (getPlaceholders(translation) !== getPlaceholders(message))
        problems.push(`${locale}: placeholders differ in "${message}"`);
    }
  }
  console.log(`Checked ${Object.keys(sourceMessages).length} messages in ${configuration.locales.join(' and ')}.`);
}

if (problems.length > 0) {
  console.error(
    `${problems.join('\n')}\nRun "npm run extract-messages", then edit apps/mobile/src/i18n/locales/sv.po.`,
  );
  process.exitCode = 1;
}
