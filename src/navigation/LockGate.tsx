import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { SheetProvider } from '../components/common/SheetProvider';
import { ToastHost } from '../components/common/ToastHost';
import { createThemedStyles } from '../hooks/useTheme';
import { LockScreen } from '../screens/LockScreen';
import { useAppSelector } from '../store/hooks';
import {
  selectIsContentHidden,
  selectIsLocked,
  selectLockCount,
} from '../store/lock/selectors';

/** Hides `children`, sheets and toasts behind the lock. `children` stay mounted and keep their state. */
export function LockGate({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isLocked = useAppSelector(selectIsLocked);
  const isContentHidden = useAppSelector(selectIsContentHidden);
  const lockCount = useAppSelector(selectLockCount);
  return (
    <View style={styles.root}>
      <View style={isContentHidden ? styles.hidden : styles.root}>
        <SheetProvider isHidden={isContentHidden}>{children}</SheetProvider>
      </View>
      {!isContentHidden && <ToastHost />}
      {isLocked && (
        <SheetProvider isHidden={false}>
          {/* The key prompts again when the app resumes with the lock still on screen. */}
          <LockScreen key={lockCount} />
        </SheetProvider>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  hidden: { display: 'none' },
}));
