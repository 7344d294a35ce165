// Reanimated and Gesture Handler are a large download, so all that needs them is in one chunk, loaded on first use.
// Were they imported from a second chunk, the bundler would move them into the entry chunk, which every start loads.
import { createChunk, useChunk } from '../../utils/chunks';
import { ErrorState } from '../feedback/QueryState';

const chunk = createChunk(() => import('./chunk'));

const fromChunk = (name) =>
  function FromChunk(props) {
    const { exported, error } = useChunk(chunk);
    if (props.visible === false) return null;
    if (!exported) return error && <ErrorState error={error} onRetry={chunk.load} />;
    const Component = exported[name];
    return <Component {...props} />;
  };

export const Comparison = fromChunk('Comparison');
export const PhotoViewer = fromChunk('PhotoViewer');
export const SignaturePad = fromChunk('SignaturePad');
