takeaway: Since a convincing picture or voice can be generated, judge a clip by where it came from and what independently confirms it.
keywords: [deepfake, fake video, voice clone, scam, provenance, misinformation, AI images, verify, reverse image search]
steps:
  the-meeting:
    title: Everyone on the call was fake
    icon: video-camera
    text: In 2024, Hong Kong police described how an employee sent about 25 million US dollars to thieves after a video meeting with senior colleagues. The faces and voices were **deepfakes**, imitations made by models trained on recordings. Would looking harder have helped?
    reveal: Not reliably. Yesterday's giveaways, such as odd hands, keep being fixed.
  arms-race:
    text: A flaw that can be detected can usually be trained away. Some generators are even built like that. A forger model makes pictures, a detective model tries to catch them, and every catch shows the forger what to improve.
    figure:
      alt: A loop in which the forger makes a fake, the detective finds a flaw, and the forger's dials are adjusted to remove that flaw.
      cycle: |
        Forger makes a fake @artist-palette @purple
        Detective finds a flaw @magnifying-glass-tilted-left @blue
        Training removes it @control-knobs @orange
  urgent-call:
    tap: An unknown number rings. It is your sister's voice, in tears, asking you to send money at once. What is the best check?
    answer: Hang up and ring the number that you already have for her
    wrong:
      Listen closely for a robotic tone: A good copy has none, and a poor phone line hides the rest.
      Ask the caller to send a photo as proof: A picture can be faked as easily as a voice.
      Ring back on the number that has just called you: That only reaches the same caller again.
    hint: Find a route to the truth that the caller does not control.
    why: A short recording can be enough to copy a voice. It does not give the thief your sister's phone.
  trace-it:
    text: So ask where a clip came from. Its history is its **provenance**. A real public event usually leaves several separate trails, from different people and angles. A thousand shares of one clip are still just one trail. Searching by image can often find the earliest copy.
    figure:
      alt: On the left, six posts all branch from one unknown account. On the right, three separate cameras each point at the same event.
      drawing:
        height: 190
        svg: |
          <rect x=2 y=2 w=154 h=160 rx=10 fill=surface/><rect x=164 y=2 w=154 h=160 rx=10 fill=surface/>
          <path d="M79 30 L43 82 L25 134 M43 82 L61 134 M79 30 L115 82 L97 134 M115 82 L133 134" color=red/>
          <circle cx=79 cy=30 r=17 color=red/><text x=79 y=30 bold size=17>?</text>
          <repeat n=2><icon name=mobile-phone x={43 + i*72} y=82 size=30/></repeat><repeat n=4><icon name=mobile-phone x={25 + i*36} y=136 size=30/></repeat>
          <icon name=volcano x=241 y=34 size=46/>
          <g color=green><arrow from=196,112 to=226,64/><arrow from=241,112 to=241,64/><arrow from=286,112 to=256,64/></g>
          <icon name=camera x=192 y=132 size=34/><icon name=mobile-phone x=241 y=136 size=30/><icon name=satellite x=290 y=134 size=34/>
          <text x=79 y=177 bold color=red>One source</text><text x=241 y=177 bold color=green>Three sources</text>
  count-sources:
    gap: An account posts a clip of a fire. Two news sites copy it, and 400 people share their stories. A passer-by posts her own film from another street. There are ___ independent sources.
    answer: 2
    accept: [two]
    hint: Count the cameras that were actually there.
    why: The sites and the shares all lead back to the first clip. Only the passer-by adds new evidence.
  life-of-a-clip:
    timeline: You find four versions of one flood video. Each was made from the one before. Order them from the original onwards.
    answer:
      Wide and sharp, with a street sign in view: 2017
      Sharp, with the street sign cropped out: 2019
      Cropped and blurry: 2022
      Cropped and blurry, with "TODAY!" stamped on it: 2024
    hint: Copying can lose detail and add captions, but it cannot bring back what was cut.
    why: Each copy inherits the earlier damage. The years are invented, but the trick is common. Real footage given a false date misleads with no AI at all.
  sealed-photo:
    title: A seal on the picture
    text: Some cameras calculate a **fingerprint** from a photo's pixels and lock it in with a digital signature. Anyone can recalculate the fingerprint later and compare. Try making this flood look worse without breaking the seal.
    figure:
      alt: A photo of a house beside water. The camera's sealed fingerprint is 482 913. A second fingerprint is recalculated from every pixel as the water is raised.
      caption: A sketch. Real fingerprints are far longer.
      drawing:
        height: 226
        sliders:
          rise: { label: Raise the water, max: 40, step: 1, value: 0, unit: pixels }
        readouts: { Seal: "{rise == 0 ? 'intact' : 'broken'}" }
        svg: |
          <rect x=30 y=4 w=260 h=156 fill=#C9DDEA/><path d="M30 110 Q100 60 170 100 T290 88 V160 H30Z" fill=#86A876/>
          <rect x=104 y=74 w=92 h=64 fill=#F4E4C6/><path d="M94 76 L150 34 L206 76Z" fill=#B4513A/><rect x=118 y=98 w=22 h=40 fill=#6B4428/><rect x=156 y=92 w=26 h=24 fill=#5B87A8/>
          <icon name=deciduous-tree x=246 y=106 size=66/><icon name=cloud-with-rain x=68 y=34 size=46/>
          <text x=90 y=180 color=muted>Sealed by camera</text><text x=230 y=180 color=muted>This picture</text><box x=90 y=206 w=110 h=30 color=green mono>482 913</box>
          <path d="M30 {142 - rise} q16.25 -6 32.5 0 t32.5 0 t32.5 0 t32.5 0 t32.5 0 t32.5 0 t32.5 0 t32.5 0 V160 H30Z" fill=#4C7FA3/>
          <box x=230 y=206 w=110 h=30 color="{rise == 0 ? 'green' : 'red'}" mono>{rise == 0 ? 482 : 100 + floor(noise(rise)*899)} {rise == 0 ? 913 : 100 + floor(noise(rise + 50)*899)}</box>
  smallest-edit:
    gap: The smallest rise in the water that breaks this photo's seal is ___.
    figure: sealed-photo
    answer: 1 pixel
    wrong: [5 pixels, 20 pixels, 40 pixels]
    hint: Start from zero and nudge the slider as little as you can.
    why: The fingerprint depends on every pixel, so an edit too small to see changes it completely. No one has to judge whether the picture looks right.
  what-it-shows:
    match: Some cameras seal each photo with a digital signature. Match each finding about a photo to what it tells you.
    answer:
      Its camera seal is intact: Unchanged since it was taken
      Its camera seal is broken: Altered in some way since
      It has no seal at all: Nothing either way
      It was already online years ago: Not a picture of today's event
    hint: Claim no more than each finding supports. Most cameras add no seal.
    why: Most honest photos carry no seal, and even a sealed one could show a staged scene. Provenance gives you a picture's history, which you weigh with other evidence.
