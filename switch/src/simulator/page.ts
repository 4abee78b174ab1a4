export const SIMULATOR_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Simulated switch</title>
<link rel="icon" href="data:,">
<style>
  body { margin: 0; background: #101828; color: #f2f4f7; font: 16px/1.5 system-ui, sans-serif; }
  main { display: grid; gap: 12px; max-width: 320px; margin: 0 auto; padding: 24px 16px; text-align: center; }
  h1, p { margin: 0; }
  h1 { font-size: 20px; }
  svg { width: 160px; margin: 12px auto; overflow: visible; }
  #bulb { fill: #344054; transition: fill .2s, filter .2s; }
  .on #bulb { fill: #ffd966; filter: drop-shadow(0 0 22px #ffc933); }
  #output { font-size: 24px; font-weight: 600; }
  #place, #next, label { color: #c3cad6; white-space: pre-line; }
  label { display: grid; gap: 4px; text-align: left; }
  button, select { min-height: 48px; padding: 0 16px; border: 0; border-radius: 24px; background: #344054; color: inherit; font: inherit; }
  button { cursor: pointer; font-weight: 600; }
  button:active, button:disabled { opacity: .6; }
  #press { background: #a3e635; color: #101828; }
</style>
<main>
  <h1>Simulated switch</h1>
  <p id="place"></p>
  <svg viewBox="0 0 100 130" aria-hidden="true">
    <path id="bulb" d="M50 4a40 40 0 0 0-25 71c6 5 9 11 9 19h32c0-8 3-14 9-19A40 40 0 0 0 50 4z"/>
    <path d="M37 103h26M39 113h22M45 123h10" stroke="#98a2b3" stroke-width="6" stroke-linecap="round"/>
  </svg>
  <p id="output" role="status"></p>
  <p id="next"></p>
  <button id="press">Press the button</button>
  <button id="skip">Skip to the next change</button>
  <label>Network<select id="network">
      <option value="online">Online</option>
      <option value="offline">Offline: resets connections</option>
      <option value="silent">Silent: never answers</option>
      <option value="loseAnswers">Acts, but loses its answers</option>
    </select>
  </label>
</main>
<script>
  const element = id => document.getElementById(id);
  const dayAndClock = time => time.slice(0, 10) + ' ' + time.slice(11, 16);
  const write = (id, text) => element(id).textContent === text || (element(id).textContent = text);
  let nextChange = null;

  async function call(method, path, body) {
    try {
      const response = await fetch('/sim/' + path, { method, body: JSON.stringify(body) });
      if (response.ok) show(await response.json());
    } catch {
      document.body.className = '';
      write('output', 'The switch has stopped');
    }
  }

  function show(status) {
    nextChange = status.nextChange;
    document.body.className = status.output;
    write('place', location.host + ' · ' + status.timeZone + '\\n' + dayAndClock(status.time));
    write('output', 'The lamp is ' + status.output + (status.mode === 'manual' ? ' (manual)' : ''));
    write('next', nextChange ? 'Turns ' + nextChange.output + ' at ' + dayAndClock(nextChange.at) : 'No change is scheduled');
    element('skip').disabled = !nextChange;
    if (document.activeElement !== element('network')) element('network').value = status.network.state;
  }

  element('press').onclick = () => call('POST', 'button');
  element('skip').onclick = () => call('POST', 'advance', { to: nextChange.at });
  element('network').onchange = event => call('PUT', 'network', { state: event.target.value });
  call('GET', 'status');
  setInterval(() => call('GET', 'status'), 500);
</script>
</html>
`;
