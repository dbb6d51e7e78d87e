import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import {
  endFocusSession,
  pauseFocusSession,
  resumeFocusSession,
  startFocusSession,
} from '../../../commands/focusCommands';
import { useCommand } from '../../../hooks/useCommand';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { PHASE_COLORS } from '../phaseColors';
import HoldToEndButton from './HoldToEndButton';

// Button's own padding would wrap the titles on a 320-point screen.
const HALF_WIDTH_STYLE = { flex: 1, paddingLeft: 8, paddingRight: 8 };

/** `session` is the open phase, or null. */
const FocusControls = ({ session }) => {
  const { t } = useTranslation();
  const { getAccent } = useTheme();
  const { haptics } = useServices();
  const startSession = useCommand(startFocusSession);
  const pauseSession = useCommand(pauseFocusSession);
  const resumeSession = useCommand(resumeFocusSession);
  const endSession = useCommand(endFocusSession);

  // The buttons share one guard, because each replaces another at its position.
  const handlePress = useDoubleTapGuard((runCommand, input) => {
    haptics.playImpact();
    runCommand(input);
  });

  if (session === null) {
    return (
      <Button
        icon={faPlay}
        title={t('focus.controls.start')}
        onPress={() => handlePress(startSession)}
      />
    );
  }

  const input = { sessionId: session.id };
  const isPaused = session.state === 'paused';
  const handleEnd = () => handlePress(endSession, input);

  return (
    <View className="flex-row gap-3">
      <Button
        icon={isPaused ? faPlay : faPause}
        title={t(isPaused ? 'focus.controls.resume' : 'focus.controls.pause')}
        style={{
          ...HALF_WIDTH_STYLE,
          backgroundColor: getAccent(PHASE_COLORS[session.phase]).color,
        }}
        onPress={() =>
          handlePress(isPaused ? resumeSession : pauseSession, input)
        }
      />
      {session.phase === 'focus' ? (
        <HoldToEndButton style={HALF_WIDTH_STYLE} onEnd={handleEnd} />
      ) : (
        <Button
          variant="secondary"
          icon={faForwardStep}
          title={t('focus.controls.skipBreak')}
          style={HALF_WIDTH_STYLE}
          onPress={handleEnd}
        />
      )}
    </View>
  );
};

export default FocusControls;
