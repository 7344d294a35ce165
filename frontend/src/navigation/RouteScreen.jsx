import { ErrorState } from '../components/feedback/QueryState';
import { Screen } from '../components/screen/Screen';
import { SkeletonList } from '../components/feedback/Skeleton';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { useChunk } from '../utils/chunks';
import { screensChunk } from './chunks';

function LaterScreen(props) {
  const { exported, error } = useChunk(screensChunk);
  const Loaded = exported?.[props.route.name];
  if (Loaded) return <Loaded {...props} />;
  return (
    <Screen>{error ? <ErrorState error={error} onRetry={screensChunk.load} /> : <SkeletonList />}</Screen>
  );
}

/** Renders the screen of its route. */
export const RouteScreen = (props) =>
  props.route.name === 'Home' ? <HomeScreen {...props} /> : <LaterScreen {...props} />;
