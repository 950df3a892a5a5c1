import { type ReactNode, useState } from 'react';
import type { DateTimePickerProps } from '../src/ports/DateTimePicker';
import { Button } from '../src/ui/Button';
import { Sheet } from '../src/ui/Sheet';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const [value, setValue] = useState(props.value);
  return (
    <Sheet title={props.title} isVisible onClose={props.onCancel}>
      <input
        type={props.mode}
        aria-label={props.title}
        value={value}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={(event) => setValue(event.target.value)}
        style={{ fontSize: 20, padding: 12 }}
      />
      <Button variant="primary" label="OK" isDisabled={value === ''} onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
}
