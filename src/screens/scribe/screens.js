import ConsentScreen from './ConsentScreen';
import ScribeJobScreen from './ScribeJobScreen';

export default {
  Scribe: ConsentScreen,
  ScribeJob: ScribeJobScreen,
};
