import LeadDetail from './LeadDetail';
import LeadGate from './LeadGate';
import useLeadRecords from './useLeadRecords';

export default function LeadDetailScreen({ route }) {
  const records = useLeadRecords();

  return (
    <LeadGate visitorId={route.params.visitorId} isLoading={!records}>
      {(visitor) => <LeadDetail key={visitor.id} visitor={visitor} records={records} />}
    </LeadGate>
  );
}
