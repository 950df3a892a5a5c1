import { formatIsoDate } from '@groundworks/domain/common/dates';
import { useLingui } from '@lingui/react/macro';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../ports/DateTimePicker';
import { useDependencies } from '../ports/Dependencies';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

const MONDAY = 1;

function parseValue({ mode, value }: DateTimePickerProps): Date {
  // A time goes on a day without a daylight-saving change, where every time exists.
  return parseISO(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`);
}

function formatValue({ mode }: DateTimePickerProps, date: Date): string {
  return mode === 'date' ? formatIsoDate(date) : lightFormat(date, 'HH:mm');
}

function parseLimits({ minimumDate, maximumDate }: DateTimePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: minimumDate === undefined ? undefined : parseISO(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : endOfDay(parseISO(maximumDate)),
  };
}

function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { errorReporter } = useDependencies();
  // The library's component reopens the dialog, and resets the selection, whenever its parent renders.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...parseLimits(props),
      mode: props.mode,
      value: parseValue(props),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => props.onConfirm(formatValue(props, date)),
      onDismiss: props.onCancel,
      // The library calls no other handler after an error, so the field would never open again.
      onError(error) {
        errorReporter.reportError(error);
        props.onCancel();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { t, i18n } = useLingui();
  const [selectedDate, setSelectedDate] = useState(parseValue(props));
  return (
    <Sheet title={props.title} isVisible onClose={props.onCancel}>
      <SystemPicker
        {...parseLimits(props)}
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        // Both locales have a 24-hour clock and weeks that start on Monday.
        locale={i18n.locale === 'sv' ? 'sv-SE' : 'en-GB'}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button variant="primary" label={t`Done`} onPress={() => props.onConfirm(formatValue(props, selectedDate))} />
    </Sheet>
  );
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
