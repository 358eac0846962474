import {Provider} from 'react-redux';
import {startStore} from 'src/redux/startStore';

const store = startStore();

export const App = () => <Provider store={store}>{null}</Provider>;
