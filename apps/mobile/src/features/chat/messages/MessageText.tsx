import { useLingui } from '@lingui/react/macro';
import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../../ports/Dependencies';
import { Text } from '../../../ui/Text';

// linkifyjs also recognizes file: and ftp: addresses.
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

function Link({ text, url }: { text: string; url: string }): ReactNode {
  const { t } = useLingui();
  const { linkOpener, dialogs } = useDependencies();

  function openLink(): void {
    linkOpener.openUrl(url).catch(() => dialogs.showToast(t`Couldn't open the link`, 'error'));
  }

  return (
    <Text role="link" onPress={openLink} style={styles.link}>
      {text}
    </Text>
  );
}

/** Text whose web and e-mail addresses open on a tap. */
export function MessageText({ text }: { text: string }): ReactNode {
  return (
    <Text>
      {tokenize(text).map((token) => {
        const url = token.toHref('https');
        if (!token.isLink || !OPENABLE_URL_PATTERN.test(url)) return token.toString();
        return <Link key={token.startIndex()} text={token.toString()} url={url} />;
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
