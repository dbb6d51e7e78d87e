import { shallowEqual } from 'react-redux';
import { SERVICE_STATE_CONTROLS } from './serviceStateOptions';

const ServiceStateSelect = ({
  controls,
  title,
  serviceName,
  property,
  options,
}) => {
  const names = Object.keys(options);
  const currentValue = controls.services[serviceName].state[property];

  return (
    <label>
      {title}
      <select
        value={names.find(name => shallowEqual(options[name], currentValue))}
        onChange={({ target }) =>
          controls.setServiceState(serviceName, {
            [property]: options[target.value],
          })
        }
      >
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
};

const ServiceStatePanel = ({ controls }) =>
  Object.entries(SERVICE_STATE_CONTROLS).map(([legend, selects]) => (
    <fieldset key={legend}>
      <legend>{legend}</legend>
      {selects.map(select => (
        <ServiceStateSelect
          key={select.title}
          controls={controls}
          {...select}
        />
      ))}
    </fieldset>
  ));

export default ServiceStatePanel;
