import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { TextField, type TextFieldProps } from '../../ui/forms/TextField';
import { IconButton } from '../../ui/IconButton';

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useLingui();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      action={
        <IconButton
          variant="outlined"
          label={isRevealed ? t`Hide password` : t`Show password`}
          icon={isRevealed ? EyeOff : Eye}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
