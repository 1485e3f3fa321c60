import StatusCard from './StatusCard';
import { useAgent } from '../../hooks/useAgent';
import useNow from '../../hooks/useNow';
import { isPremium } from '../../lib/plan';
import { formatDateTime, getDeviceTimeZone } from '../../lib/time';

const ERROR_MESSAGES = {
  refused: 'The mail server refused this address. Check it, then send a test lead.',
  unreachable: 'The mail server couldn’t be reached. Doorbook keeps trying each new lead for a day.',
};

function describeConnection(agent, now) {
  if (!isPremium(agent, now)) {
    return {
      icon: 'pause',
      tone: 'warning',
      title: 'Paused',
      message: `Leads go to ${agent.crmEmail} only with Premium.`,
    };
  }
  if (agent.crmError) {
    return {
      icon: 'alert',
      tone: 'danger',
      title: 'The last lead didn’t arrive',
      message: ERROR_MESSAGES[agent.crmError],
    };
  }
  if (!agent.crmDeliveredAt) {
    return {
      icon: 'time-outline',
      title: 'Nothing sent yet',
      message: 'Send a test lead, then look for it in your CRM.',
    };
  }
  const time = formatDateTime(agent.crmDeliveredAt, getDeviceTimeZone(), now);
  return { icon: 'checkmark', tone: 'success', title: 'Sending leads', message: `Last sent ${time}` };
}

export default function CrmStatusCard() {
  return <StatusCard {...describeConnection(useAgent(), useNow())} />;
}
