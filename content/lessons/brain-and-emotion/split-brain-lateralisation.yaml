takeaway: When the link between the brain's halves is cut, each can know things that the other does not, and usually only the left can say so.
keywords: [split brain, left brain, right brain, hemispheres, corpus callosum, Sperry, Gazzaniga, language, lateralisation]
steps:
  operation:
    title: Cutting the cable
    text: The brain's two **hemispheres** are joined by some 200 million fibres, the **corpus callosum**. In the 1960s, surgeons cut it in a few patients to stop severe epilepsy from spreading. Afterwards they talked, walked and joked much as before. It took a clever test to find what had changed.
    icon: brain
  wiring:
    text: Three facts make the test work. Whatever lies left of your gaze goes to the right hemisphere, and the reverse. Each hemisphere controls, and feels with, the opposite hand. And in most people, only the left hemisphere can produce speech. Flash the key on each side.
    figure:
      alt: A split brain seen from above faces a screen. A key left of the central cross reaches the right hemisphere, which controls the left hand. A key on the right reaches the left hemisphere, which controls speech and the right hand.
      drawing:
        height: 236
        sliders:
          side: { label: Picture on the, stages: [Left, Right], value: 1 }
        readouts: { Patient says: "{side == 1 ? 'a key' : 'I saw nothing'}" }
        svg: |
          <rect x=50 y=4 w=220 h=52 rx=6 fill=surface stroke=muted sw=1.5/><path d="M153 30h14M160 23v14"/>
          <text x=46 y=166 w=84><b>Left half</b><br/>speech and right hand</text><text x=274 y=158 w=84><b>Right half</b><br/>left hand</text>
          <repeat n=2><g transform="translate(160 106) scale({i*2-1} 1)"><path d="M4 8Q4 0 16 1C44 4 60 40 60 72C60 104 38 124 16 124Q4 124 4 114Z" fill="{i != side ? 'yellow-mid' : '#EDB7BE'}"/><path d="M14 18q14 0 18 14M12 44q16 -6 22 4t18 2M12 70q14 8 24 0t18 6M14 96q10 -8 18 0t14 -2M18 112q8 -6 14 -2" fill=none stroke=black opacity=0.22/></g></repeat>
          <path d="M160 128V208" color=red dashed/>
          <icon name=key x={100+side*120} y=30 size=36/>
          <arrow from={106+side*108},60 to={190-side*60},108 color=orange sw=3/>
  find-it:
    tap: A spoon is flashed to the left of a split-brain patient's gaze. She says that she saw nothing. How could she show that part of her did?
    figure: wiring
    answer: Pick it out by touch with her left hand
    wrong:
      Pick it out by touch with her right hand: That hand reports to the left hemisphere, which saw nothing.
      Take her time and then say its name: Time will not help. The picture has no route to the speaking half.
    hint: Find the hemisphere that received the picture, and see what it controls.
    why: The right hemisphere saw the spoon and can guide the left hand to it. Roger Sperry and Michael Gazzaniga watched patients do this while denying having seen anything.
  brief-flash:
    gap: In split-brain tests each picture is flashed to one side for under 0.2 s. Any longer, and both hemispheres would see it, because the patient would ___.
    answer: move her eyes
    wrong: [regrow the fibres, use her other eye, start to remember it]
    hint: The split is between the two sides of the gaze.
    why: One glance puts the picture on the other side of the gaze. In daily life the eyes roam constantly, which is why patients manage so well.
  two-pictures:
    match: A split-brain patient stares at a cross. A cup flashes on its left and a ring on its right, while an unseen coin lies in her left hand. Match each request to her response.
    answer:
      Say what you saw: The ring
      Point with your left hand to what you saw: The cup
      Say what you were holding: She cannot tell
    hint: Trace each input to a hemisphere, and then each output.
    why: The speaking left hemisphere received only the ring. The cup and the feel of the coin went to the right hemisphere, which can point but not talk.
  interpreter:
    text: One patient's left hemisphere was shown a chicken's claw, and his right a snowy scene. Asked for related pictures, his right hand chose a chicken and his left a shovel. Why the shovel? Without hesitating, he explained that it was for cleaning out the chicken shed.
    figure:
      alt: A snowy scene on the left leads the left hand to a shovel. A chicken's claw on the right leads the right hand to a chicken.
      drawing:
        height: 186
        svg: |
          <rect x=30 y=4 w=260 h=66 rx=6 fill=blue-soft stroke=muted sw=1.5/><path d="M153 37h14M160 30v14"/>
          <icon name=snowman x=90 y=37 size=52/>
          <path d="M232 12L230 38M230 38L210 52M230 38L228 62M230 38L248 56M231 34L244 33" stroke=orange-mid sw=5/>
          <arrow from=90,74 to=90,102 color=muted/><arrow from=230,74 to=230,102 color=muted/>
          <g transform="translate(90 134) rotate(50)"><path d="M0 -24V8" stroke=brown-mid sw=5/><path d="M-7 -34H7L0 -23Z" fill=none stroke=brown-mid sw=3/><path d="M-12 6H12V24Q0 38 -12 24Z" fill=grey-mid/></g>
          <icon name=chicken x=230 y=134 size=50/>
          <text x=90 y=174 bold>Left hand</text><text x=230 y=174 bold>Right hand</text>
  invented-reason:
    tap: The word "walk" is flashed to a split-brain patient's right hemisphere, and he stands up. Only his left hemisphere can speak. Asked why he rose, what is he most likely to say?
    answer: “I wanted to get a drink”
    wrong:
      “Your screen told me to walk”: That is the true cause, but the speaking half never saw it.
      “My other hemisphere decided”: Patients know about their surgery, yet their actions still feel like their own.
    hint: The speaking half sees the action but not its cause.
    why: It builds a plausible story from what it can observe. Gazzaniga called this the interpreter, and suggested that intact brains explain themselves in a similar way.
  myth:
    text: So the halves do specialise. The left leads in speech and grammar, and the right in faces and spatial layout. But scans of over a thousand people found no sign of "left-brained" or "right-brained" types. Whether a split brain holds two conscious minds is still debated.
  wada:
    gap: Before surgery, doctors briefly anaesthetise one hemisphere while a patient counts aloud with both arms raised. In a typical patient, when the right arm drops, the counting ___.
    answer: stops
    wrong: [carries on, speeds up, runs backwards]
    hint: Which hemisphere has just gone to sleep?
    why: A limp right arm means that the left hemisphere is asleep, and speech goes with it. Surgeons check because a minority of people have speech on the right.
