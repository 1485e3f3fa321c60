import SectionLabel from '../../components/ui/SectionLabel';
import useNow from '../../hooks/useNow';
import { formatDayHeading } from '../../lib/time';

export default function DayHeading({ time, timeZone }) {
  return <SectionLabel label={formatDayHeading(time, timeZone, useNow())} />;
}
