import ListRow from './ListRow';
import SwitchIndicator from './SwitchIndicator';

const SwitchRow = ({ isOn, onChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    trailing={<SwitchIndicator isOn={isOn} />}
    onPress={() => onChange(!isOn)}
    {...rowProps}
  />
);

export default SwitchRow;
