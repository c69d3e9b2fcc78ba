import { Suspense, type ComponentType } from 'react';
import { Spinner } from '@/components/common';
import { SCREENS } from '@/config/screens';
import { MembersOnly } from '@/screens/auth/MembersOnly';
import { HomeScreen } from '@/screens/home/HomeScreen';
import type { ScreenName, ScreenProps } from '@/types/navigation';
import { useArrivedScreens, useLaterScreens } from './useLaterScreens';

type Props = ScreenProps<ScreenName>;
type LaterName = Exclude<ScreenName, 'Home'>;

function LaterScreen(props: Props) {
  const screens: { [Name in LaterName]: ComponentType<ScreenProps<Name>> } = useLaterScreens();
  const Screen = screens[props.route.name as LaterName] as ComponentType<Props>;
  return <Screen {...props} />;
}

function LaterSections() {
  const Sections = useArrivedScreens()?.PersonalSections;
  return Sections && <Sections />;
}

const PERSONAL_SECTIONS = <LaterSections />;

/** Draws whichever screen the route names, behind the sign-in prompt where it is for members. */
export function ScreenHost(props: Props) {
  const { name } = props.route;
  if (name === 'Home') return <HomeScreen personalSections={PERSONAL_SECTIONS} />;
  const screen = (
    <Suspense fallback={<Spinner />}>
      <LaterScreen {...props} />
    </Suspense>
  );
  return SCREENS[name].forMembers ? <MembersOnly>{screen}</MembersOnly> : screen;
}
