import {chatEndpoints} from '@staffroom/protocol';

import {startCompany} from './company';

/** A group of Ana, its admin, Ben and Cy, each with an open socket. Dee is not in it. */
export async function startGroup() {
  const company = await startCompany();
  const people = [];
  for (const name of ['Ana', 'Ben', 'Cy', 'Dee'])
    people.push(await company.hire(name));
  const id = await people[0].chatWith(people[1], people[2]);
  const [ana, ben, cy, dee] = await Promise.all(
    people.map(async person => ({
      ...person,
      socket: await person.connect(),
      history: async (query = {}) =>
        (await person.call(chatEndpoints.history, {params: {id}, query})).items,
      search: async (q, more = {}) =>
        (
          await person.call(chatEndpoints.search, {query: {q, ...more}})
        ).items.map(hit => hit.text),
      group: async () =>
        (await person.call(chatEndpoints.list)).items.find(
          item => item.id === id,
        ),
      act: (endpoint, {userId, ...body} = {}) =>
        person.attempt(endpoint, {params: {id, userId}, body}),
    })),
  );
  return {company, id, ana, ben, cy, dee};
}
