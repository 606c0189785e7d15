takeaway: Frankfurt cases suggest that responsibility depends on why you actually acted, and not on whether you could have done otherwise.
keywords: [compatibilism, Frankfurt cases, free will, responsibility, could have done otherwise, addiction, Harry Frankfurt, blame, determinism]
steps:
  locked-room:
    title: The door that nobody tried
    icon: locked
    text: John Locke imagined a man carried, asleep, into a room. He wakes to find a dear friend there, and gladly stays talking. He never learns that the door is locked. Why did he stay?
    reveal: "**Because he wanted to.** The lock made leaving impossible, yet it explains nothing that he did."
  principle:
    text: It seems obvious that you are responsible for an act only if you **could have done otherwise**. That is why determinism looks like a threat. Locke's man could at least have tried the door. But in 1969 Harry Frankfurt designed a case with the lock inside the head.
  leftover:
    gap: A man happily stays in a room that is secretly locked. This does not quite remove all his alternatives, since he could still have ___.
    answer: decided to leave
    wrong: [walked out, unlocked the door]
    hint: What does a lock on a door have no power over?
    why: The lock blocks the action but not the choice. A proper test must close off the choice as well.
  device:
    text: Jones is wondering whether to steal a purse. Unknown to him, a surgeon has put a device in his brain. If Jones shows any sign of deciding against it, the device will make him decide to steal. Otherwise it does nothing. Try both ways that Jones might lean.
    figure:
      alt: Two routes lead from Jones to stealing. If he leans towards it, he goes by his own reasons and the device stays idle. If he leans away, the device turns him back to the same result.
      drawing:
        height: 176
        sliders:
          leaning: { label: Jones leans, stages: [Towards stealing, Against it] }
        readouts: { Device: "{leaning == 0 ? 'idle' : 'fires'}", Result: he steals }
        svg: |
          <path d="M66 56 H254 M84 56 C120 56 110 128 160 128 S210 70 254 64" color=line sw=12/><circle cx=36 cy=36 r=13 fill=#E5B48F/><path d="M16 84 q0 -33 20 -33 t20 33Z" fill=blue-mid/><text x=36 y=98 bold>Jones</text><icon name=purse x=286 y=56 size=44/><text x=286 y=98 bold>Steals</text><text x=166 y=34 color=blue>his own reasons</text><text x=160 y=164 color=red>the hidden device</text><arrow if="leaning == 0" from=66,56 to=258,56 color=blue sw=4/><arrow if="leaning == 1" d="M66 56 H84 C120 56 110 128 160 128 S210 70 258 64" color=red sw=4/><repeat n=3><path d="M{151 + i*9} 108 v40 M140 {119 + i*9} h40" color=muted/></repeat><rect x=145 y=113 w=30 h=30 rx=4 fill="{leaning == 1 ? 'red-mid' : 'grey-mid'}"/><path if="leaning == 1" d="M163 117 l-9 13 h6 l-3 10 l10 -14 h-6Z" fill=white/>
  when-blame:
    tap: Jones steals at both settings. When does he seem to deserve blame?
    figure: device
    answer: Only when the device stays idle
    wrong:
      At both settings, since he steals in both: When the device fires, the decision is the surgeon's work.
      At neither, since he could not have avoided it: With the device idle, he does just what he would have done had the surgeon never existed.
    hint: At each setting, imagine removing the device. Does anything change?
    why: He acts for his own reasons, and seems fully to blame, though he could not have decided otherwise. If so, responsibility does not need alternatives.
  compatibilism:
    text: That encourages **compatibilism**, the view that freedom and responsibility can exist in a determined world. Everything has causes, but it matters **which** causes. On one version, you act freely when the process that moves you is your own and responds to reasons. It would yield something else if there were good reason to.
  responsive:
    sort: Three people wash their hands. Order them by how well the habit responds to reasons.
    answer: [Would keep washing even if the house were on fire, 'Would stop for a fire, but not for bleeding skin', Would stop as soon as they were clean]
    ends: [Least free, Most free]
    hint: How strong must a reason be before it makes a difference?
    why: All three may be equally determined. The difference between compulsion and choice survives, and it comes in degrees.
  hierarchy:
    text: Frankfurt's own version looks inward. Unlike other animals, he says, we have desires **about our desires**. An unwilling addict craves the drug, and wishes that the craving did not move him. Your will is free when the desire that moves you is one that you want to be moved by.
    figure:
      alt: A runner's higher wish approves her urge to run, which leads to running. A smoker's higher wish opposes his urge to smoke, which leads to smoking anyway.
      drawing:
        height: 196
        let: { wishes: [I am glad of this urge, I wish this urge would go], urges: [Urge to run, Urge to smoke], icons: [running-shoe, cigarette], hues: [teal, red] }
        svg: |
          <repeat n=2><g transform="translate({80 + i*160} 0)"><ellipse cy=32 rx=68 ry=28 color={hues[i]}/><text x=0 y=32 w=100>{wishes[i]}</text><box x=0 y=112 w=124 color=grey bold>{urges[i]}</box><arrow from=0,130 to=0,154/><icon name={icons[i]} x=0 y=174 size=36/></g></repeat><arrow from=80,62 to=80,94 color=teal sw=3/><path d="M240 62 V72" color=red sw=3/><path d="M233 77 l14 14 m0 -14 l-14 14" color=red sw=3/>
  what-is-missing:
    match: Four people hand over money. Match each to what a compatibilist would say.
    answer:
      Gives to a cause that she has thought about: Free
      Gives to a robber with a knife: Rational, but coerced
      Feeds a slot machine, hating the urge: Moved by a desire that she rejects
      Drops it during a sneeze: Not an action at all
    hint: Trace the route from the person to the movement.
    why: These are the distinctions that courts and friends really use. None of them depends on whether physics is deterministic.
  designed:
    icon: dna
    text: Opponents have a case of their own. Suppose that a goddess designs an embryo, knowing that in thirty years it will commit a certain murder, thoughtfully and wholeheartedly. The killer passes every compatibilist test, yet looks like her tool. And how is being shaped by blind nature any different?
  bite:
    tap: A killer was designed to be just as he is, yet he responds to reasons and endorses his desires. What must someone say who holds that those two things are enough?
    answer: He is responsible, despite having been designed
    wrong:
      He is excused, since he had no alternative: That brings back the principle that Frankfurt attacked.
      He is excused, since his desires had causes: Then everyone would be excused, and compatibilism abandoned.
    hint: Apply the stated conditions, and nothing else.
    why: Frankfurt accepted this, since we are all made by something. Others find it incredible. The dispute has moved from whether you had options to whether you are the source.
