import { sumKm } from '@groundworks/domain/trips/createLogRows';
import { getMonth, getPeriodDates } from '@groundworks/domain/trips/periods';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { useToday } from '../../../session/useCurrentTime';
import { type History, useHistory } from '../../../sync/useHistory';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useWindowStartDate } from '../../projects/queries';
import { PeriodStepper } from '../PeriodStepper';
import { type TripFilter, useMonthTrips } from '../queries';
import { useKmFormatter } from '../useKmFormatter';
import { TripList } from './TripList';

/** Loads the part of `month` that is older than a first pull's window. */
function useMonthHistory(filter: TripFilter, month: string): History {
  const { from, to } = getPeriodDates(month);
  const windowStartDate = useWindowStartDate();
  return useHistory({
    table: 'trips',
    path: '/trips',
    parameters: { ...filter, from, to: to < windowStartDate ? to : windowStartDate },
    isEnabled: from < windowStartDate,
    loadsAllPages: true,
  });
}

function LogActions({ filter, month }: { filter: TripFilter; month: string }): ReactNode {
  const { t } = useLingui();
  const params = 'asset_id' in filter ? { month, assetId: filter.asset_id } : { month };
  return (
    <ButtonRow>
      <Button
        icon={Gauge}
        label={t`Odometer`}
        onPress={() => router.navigate({ pathname: '/trips/odometer', params })}
      />
      <Button
        icon={FileDown}
        label={t`Export`}
        onPress={() => router.navigate({ pathname: '/trips/export', params })}
      />
    </ButtonRow>
  );
}

interface MonthLogProps {
  title: string;
  filter: TripFilter;
  emptyMessage: string;
  privacyMessage: string;
  headerAction?: ReactNode;
}

/** One person's or one vehicle's trips, a month at a time. */
export function MonthLog({ filter, emptyMessage, privacyMessage, ...header }: MonthLogProps): ReactNode {
  const { t } = useLingui();
  const { formatDatePattern } = useFormatters();
  const formatKm = useKmFormatter();
  const currentMonth = getMonth(useToday());
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month = selectedMonth ?? currentMonth;
  const trips = useMonthTrips(filter, month, month === currentMonth);
  const history = useMonthHistory(filter, month);
  const totalKm = sumKm(trips?.filter((trip) => getMonth(trip.date) === month) ?? []);

  const emptyState = <EmptyState icon={Route} title={t`No trips this month`} message={emptyMessage} />;
  const footer = (
    <>
      {history.error && (
        <Notice
          message={t`Trips older than two weeks may be missing until you have coverage.`}
          action={{ label: t`Retry`, onPress: history.loadNextPage }}
        />
      )}
      <Notice tone="neutral" icon={Lock} message={privacyMessage} />
    </>
  );

  return (
    <Screen
      {...header}
      subtitle={`${formatDatePattern(month, 'LLLL yyyy')} · ${formatKm(totalKm)}`}
      isScrollable={false}
      footer={<LogActions filter={filter} month={month} />}
    >
      {trips && (
        <TripList
          trips={trips}
          header={<PeriodStepper value={month} onChange={setSelectedMonth} />}
          emptyState={history.isLoading ? <LoadingState /> : emptyState}
          footer={footer}
        />
      )}
    </Screen>
  );
}
