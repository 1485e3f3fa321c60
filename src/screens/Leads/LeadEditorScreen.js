import LeadEditor from './LeadEditor';
import LeadGate from './LeadGate';

export default function LeadEditorScreen({ route }) {
  const { visitorId, openHouseId } = route.params ?? {};

  if (!visitorId) return <LeadEditor openHouseId={openHouseId} />;
  return (
    <LeadGate visitorId={visitorId}>
      {(visitor) => <LeadEditor key={visitor.id} visitor={visitor} openHouseId={visitor.openHouseId} />}
    </LeadGate>
  );
}
