import DetailRow from './DetailRow';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import useNow from '../../hooks/useNow';
import { getSourceLabel } from '../../lib/leadSummary';
import { getFullName, joinDetails } from '../../lib/text';
import { formatDateTime } from '../../lib/time';

/** How the visitor signed in, and the wording that they saw and agreed to. */
export default function SignInSection({ visitor, street, timeZone }) {
  const now = useNow();
  const formatMoment = (time) => time && formatDateTime(time, timeZone, now);
  const isInPerson = visitor.consentSource === 'in_person';
  const consentSummary = joinDetails(
    isInPerson ? 'Given in person' : 'Given on the form',
    formatMoment(visitor.consentedAt),
  );

  return (
    <>
      <SectionLabel label="Sign-in record" />
      <RowGroup>
        <DetailRow label="Visitor" text={`${getFullName(visitor)}, at ${street}`} />
        <DetailRow
          label="Signed in"
          text={joinDetails(getSourceLabel(visitor.source), formatMoment(visitor.createdAt))}
        />
        <DetailRow
          label="Consent to email"
          text={visitor.consent ? consentSummary : 'Not given'}
          quote={visitor.consent && !isInPerson && visitor.consentText}
        />
        {visitor.noticeText ? <DetailRow label="Notice they were shown" quote={visitor.noticeText} /> : null}
      </RowGroup>
    </>
  );
}
