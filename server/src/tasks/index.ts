import {taskEndpoints} from '@staffroom/protocol';

import type {Feature, Platform} from '../platform/feature';
import {actOnTask} from './actOnTask';
import {assignTask} from './assignTask';
import {listHistory} from './history';
import {listTasks} from './listTasks';
import {getTask} from './tasks';

export const tasks = ({store: {db}}: Platform): Feature => ({
  routes({handle, write}) {
    handle(taskEndpoints.list, ({caller, query}) =>
      listTasks(db, caller.id, query),
    );
    handle(taskEndpoints.get, ({params}) => getTask(db, params.id));
    handle(taskEndpoints.history, ({params, query}) =>
      listHistory(db, params.id, query),
    );
    write(taskEndpoints.create, (change, {caller, body}) =>
      assignTask(change, caller.id, body),
    );
    write(taskEndpoints.act, (change, {caller, params, body}) =>
      actOnTask(change, caller, params.id, body),
    );
  },
});
