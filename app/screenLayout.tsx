import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { cancelDialogs } from '@/components/Dialogs';
import { InView } from '@/components/layers';

type Props = { children: ReactNode };

function FollowsFocus({ children }: Props) {
  const focused = useIsFocused();
  useEffect(() => (focused ? cancelDialogs : undefined), [focused]);
  return <InView value={focused}>{children}</InView>;
}

/** A link or a browser's Back can leave a screen at any time. Its sheets wait for it, and its questions end. */
export const screenLayout = ({ children }: Props) => (
  <FollowsFocus>{children}</FollowsFocus>
);
