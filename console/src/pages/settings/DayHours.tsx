import { IoAdd, IoCloseOutline } from 'react-icons/io5';
import type { OpeningPeriod } from '../../../../core/api/restaurants';
import { MAX_PERIODS_PER_DAY } from '../../../../core/api/restaurantSettings';
import { WEEKDAY_NAMES } from '../../../../core/weekdays';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Switch from '../../components/Switch';
import TextField from '../../components/TextField';
import styles from './Settings.module.css';

const FIRST_PERIOD = { open: '06:00', close: '22:00' };

interface DayHoursProps {
  day: number;
  periods: OpeningPeriod[];
  showsErrors: boolean;
  onChange: (periods: OpeningPeriod[]) => void;
  onCopyToAllDays: () => void;
}

function PeriodBadge({ open, close }: OpeningPeriod) {
  if (!open || !close || close > open) {
    return null;
  }
  return <Badge tone="info">{close === open ? '24 hours' : 'Next day'}</Badge>;
}

export default function DayHours({
  day,
  periods,
  showsErrors,
  onChange,
  onCopyToAllDays,
}: DayHoursProps) {
  const dayName = WEEKDAY_NAMES[day] ?? '';
  const isOpen = periods.length > 0;

  function renderTimeField(
    period: OpeningPeriod,
    index: number,
    bound: 'open' | 'close',
  ) {
    return (
      <TextField
        isLabelHidden
        type="time"
        label={`${dayName} period ${index + 1} ${bound}s`}
        value={period[bound]}
        error={showsErrors && !period[bound] ? 'Enter a time.' : undefined}
        onChange={event =>
          onChange(
            periods.with(index, { ...period, [bound]: event.target.value }),
          )
        }
      />
    );
  }

  return (
    <div role="group" aria-label={dayName} className={styles.day}>
      <Switch
        label={dayName}
        aria-label={`Open on ${dayName}`}
        isChecked={isOpen}
        onChange={isChecked =>
          onChange(isChecked ? [{ day, ...FIRST_PERIOD }] : [])
        }
      />
      <div className={styles.periods}>
        {!isOpen && <p className={styles.closed}>Closed</p>}
        {periods.map((period, index) => (
          <div key={index} className={styles.period}>
            {renderTimeField(period, index, 'open')}
            to
            {renderTimeField(period, index, 'close')}
            {periods.length > 1 && (
              <IconButton
                icon={IoCloseOutline}
                label={`Remove ${dayName} period ${index + 1}`}
                onClick={() => onChange(periods.toSpliced(index, 1))}
              />
            )}
            <PeriodBadge {...period} />
          </div>
        ))}
      </div>
      {isOpen && (
        <Row gap={0}>
          <IconButton
            icon={IoAdd}
            label={`Add a period on ${dayName}`}
            disabled={periods.length >= MAX_PERIODS_PER_DAY}
            onClick={() => onChange([...periods, { day, open: '', close: '' }])}
          />
          <Button
            variant="ghost"
            className={styles.copyButton}
            aria-label={`Copy ${dayName} to all days`}
            onClick={onCopyToAllDays}
          >
            To all days
          </Button>
        </Row>
      )}
    </div>
  );
}
