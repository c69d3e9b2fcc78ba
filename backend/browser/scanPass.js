// Reads passes with the device's camera, and sends each as a scanner would. The camera stays on from page to page.

const IS_ON = 'camera-on';
const LAST_CODE = 'camera-last-code';
const LOOK_EVERY_MS = 150;
const MAX_FRAME_WIDTH = 720;
/** A runner still holds up the pass while the next page loads. It is read again only after it has been away. */
const LOOKS_UNTIL_AWAY = 15;

const video = /** @type {HTMLVideoElement} */ (document.getElementById('camera'));
const field = /** @type {HTMLInputElement} */ (document.getElementById('code'));
const cameraSwitch = /** @type {HTMLButtonElement} */ (document.getElementById('camera-switch'));
const refusal = /** @type {HTMLElement} */ (document.getElementById('camera-refused'));

/** @type {MediaStream | undefined} */
let stream;

/** @returns {Promise<typeof import('jsqr').default>} */
const loadReader = () =>
  new Promise((resolve, reject) => {
    const onload = () => resolve(Reflect.get(window, 'jsQR'));
    const attributes = { src: '/portal/scripts/qrReader.js', onload, onerror: reject };
    document.head.append(Object.assign(document.createElement('script'), attributes));
  });

const canvas = document.createElement('canvas');

/** @param {typeof import('jsqr').default} readQr */
function codeInView(readQr) {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || video.videoWidth === 0) return undefined;
  canvas.width = Math.min(video.videoWidth, MAX_FRAME_WIDTH);
  canvas.height = (video.videoHeight * canvas.width) / video.videoWidth;
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
  return readQr(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

/** @param {boolean} isOn */
function show(isOn) {
  video.hidden = !isOn;
  cameraSwitch.setAttribute('aria-pressed', String(isOn));
  sessionStorage.setItem(IS_ON, isOn ? 'true' : '');
}

async function scan() {
  show(true);
  field.blur();
  const [readQr, ownStream] = await Promise.all([
    loadReader(),
    navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } }),
  ]);
  video.srcObject = stream = ownStream;
  await video.play();
  let looksWithout = 0;
  while (stream === ownStream && !video.hidden) {
    const code = codeInView(readQr);
    looksWithout = code ? 0 : looksWithout + 1;
    if (looksWithout === LOOKS_UNTIL_AWAY) sessionStorage.removeItem(LAST_CODE);
    if (code && code !== sessionStorage.getItem(LAST_CODE)) {
      sessionStorage.setItem(LAST_CODE, code);
      field.value = code;
      field.form?.requestSubmit();
      break;
    }
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  }
  for (const track of ownStream.getTracks()) track.stop();
}

function start() {
  refusal.hidden = true;
  scan().catch(() => {
    show(false);
    refusal.hidden = false;
  });
}

cameraSwitch.hidden = false;
cameraSwitch.addEventListener('click', () => (video.hidden ? start() : show(false)));
if (sessionStorage.getItem(IS_ON)) start();
