import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import PermissionControl from './PermissionControl';

const PERMISSIONS = [
  { serviceName: 'healthSource', icon: faHeartPulse, color: 'coral' },
  { serviceName: 'calendarSource', icon: faCalendarDay, color: 'teal' },
  { serviceName: 'locationSource', icon: faLocationArrow, color: 'blue' },
  { serviceName: 'notifier', icon: faBell, color: 'amber' },
];

const PermissionList = () => {
  const { t } = useTranslation();

  return (
    <ListCard>
      {PERMISSIONS.map(({ serviceName, icon, color }) => {
        const name = t(`permissions.${serviceName}.name`);
        return (
          <ListRow
            key={serviceName}
            icon={icon}
            color={color}
            title={name}
            subtitle={t(`permissions.${serviceName}.reason`)}
            trailing={
              <PermissionControl serviceName={serviceName} name={name} />
            }
          />
        );
      })}
    </ListCard>
  );
};

export default PermissionList;
