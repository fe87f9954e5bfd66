import { toNotices } from './notices';

// These messages are made up.
test.each([
  [
    "<p>Step-free access is closed. <a href='https://example.org'>More</a></p>",
    'Step-free access is closed. More',
  ],
  ['&lt;p&gt;Elephant &amp;amp; Castle&lt;/p&gt;', 'Elephant & Castle'],
  [
    '<h1>Lifts</h1><p>Shut&nbsp;today.<br>Sorry.</p>\n',
    'Lifts Shut today. Sorry.',
  ],
  ['Waits of &lt; 5 minutes', 'Waits of < 5 minutes'],
  ['<img src="a.png"><script>go()</script>Queues', 'Queues'],
])('reads %j as plain text', (html, text) => {
  expect(toNotices([html])).toEqual([text]);
});

test('drops empty and repeated messages', () => {
  expect(toNotices(['<p> </p>', 'Queues', '<b>Queues</b>'])).toEqual([
    'Queues',
  ]);
});
