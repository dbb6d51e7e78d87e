import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { getLocalDate, getLocalDay } from '../domain/localTime';
import { createFormatters } from '../localization/createFormatters';
import { useServices } from './ServicesContext';

const DeviceContext = createContext(null);

const readDeviceState = ({ clock, locale }) => {
  const timeZone = clock.getTimeZone();
  const todayDate = getLocalDate(clock, timeZone, clock.getCurrentTime());
  return { ...locale.getLocaleSettings(), timeZone, todayDate };
};

/** Rereads the date, zone and locale at midnight and on foreground. */
export const DeviceProvider = ({ children }) => {
  const services = useServices();
  const [device, setDevice] = useState(() => readDeviceState(services));

  useEffect(() => {
    const { appState, clock } = services;
    let midnightTimeoutId;

    const refreshDevice = () => {
      const next = readDeviceState(services);
      setDevice(previous => (shallowEqual(previous, next) ? previous : next));

      const { endAt } = getLocalDay(clock, next.timeZone, next.todayDate);
      clearTimeout(midnightTimeoutId);
      midnightTimeoutId = setTimeout(
        refreshDevice,
        endAt - clock.getCurrentTime(),
      );
    };

    refreshDevice();
    const unsubscribe = appState.subscribeToForeground(refreshDevice);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimeoutId);
    };
  }, [services]);

  const value = useMemo(
    () => ({ device, formatters: createFormatters(services.clock, device) }),
    [services, device],
  );

  return <DeviceContext value={value}>{children}</DeviceContext>;
};

/** Returns `todayDate`, `timeZone` and the LocaleSettings properties. */
export const useDevice = () => useContext(DeviceContext).device;

export const useFormatters = () => useContext(DeviceContext).formatters;
