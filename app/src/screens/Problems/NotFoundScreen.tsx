import {ProblemScreen} from './ProblemScreen';

export const NotFoundScreen = () => <ProblemScreen problem="notFound" />;
