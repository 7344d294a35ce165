import { ErrorState } from '../components/feedback/QueryState';
import { Screen } from '../components/screen/Screen';
import { SkeletonList } from '../components/feedback/Skeleton';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { screensPart, usePart } from './parts';

function LaterScreen(props) {
  const { exported, error } = usePart(screensPart);
  const Loaded = exported?.[props.route.name];
  if (Loaded) return <Loaded {...props} />;
  return (
    <Screen>{error ? <ErrorState error={error} onRetry={screensPart.load} /> : <SkeletonList />}</Screen>
  );
}

/** Draws the screen of its route. */
export const RouteScreen = (props) =>
  props.route.name === 'Home' ? <HomeScreen {...props} /> : <LaterScreen {...props} />;
