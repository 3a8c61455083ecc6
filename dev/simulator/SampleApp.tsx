import { useState, type ReactNode } from 'react';

import { CAMERA_PACKAGE_NAME } from '../fakes/FakeInstalledAppsService';

const MESSAGES = [
  'Are you on the train yet?',
  'Yes, home in twenty minutes',
  'The door code is 48213',
  'Thanks! Sending the rent now',
  'Transfer 1,240 to Maria by Friday noon',
];

/** Another app under the overlay. Its button shows that clicks pass through. */
export function SampleApp({ packageName }: { packageName: string | undefined }): ReactNode {
  const [messages, setMessages] = useState(MESSAGES);
  if (packageName === CAMERA_PACKAGE_NAME) {
    return (
      <section className="layer sample-app">
        <h1>Camera</h1>
      </section>
    );
  }
  return (
    <section className="layer sample-app">
      <h1>Chat</h1>
      {messages.map((message, index) => (
        <p key={index}>{message}</p>
      ))}
      <button onClick={() => setMessages([...messages, 'On my way'])}>Send a reply</button>
    </section>
  );
}
