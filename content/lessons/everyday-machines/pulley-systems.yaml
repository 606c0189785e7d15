takeaway: Each strand of rope that holds a load takes an equal share of its weight, so more strands mean less force and more rope to pull.
keywords: [pulley, rope, hoist, block and tackle, crane, lift, tension, strands, piano]
steps:
  one-pulley:
    title: Does a pulley make it lighter?
    text: A piano weighs 2,400 N, as much as three adults. You run a rope from it over one pulley on a roof beam, and pull down on the other end. How hard must you pull?
    reveal: "**The full 2,400 N.** You would just lift yourself off the ground. A fixed pulley changes only the direction of a pull."
    icon: musical-keyboard
  two-strands:
    text: Now hang the pulley on the **load**, and tie one end of the rope to the beam. A rope pulls equally hard all along its length, and here it holds the load in two places. The beam takes half of the weight, like a friend holding the other handle of a bag.
    figure:
      alt: On the left, a 100 newton load hangs by one strand from a fixed pulley, and the pull is 100 newtons. On the right, it hangs from a moving pulley by two strands, each pulling with 50 newtons.
      drawing:
        height: 204
        svg: |
          <rect x=20 y=6 w=110 h=10 rx=2 fill=brown-mid/><rect x=176 y=6 w=56 h=10 rx=2 fill=brown-mid/>
          <circle cx=76 cy=48 r=18 fill=grey-mid/><path d="M76 16V48" color=grey sw=4/>
          <path d="M57 144V48a19 19 0 0 1 38 0V90" color=blue sw=2.5/><arrow from=95,88 to=95,134 color=orange sw=4/><text x=126 y=110 bold color=orange>100 N</text>
          <circle cx=236 cy=110 r=18 fill=grey-mid/><path d="M217 16V110a19 19 0 0 0 38 0V54" color=blue sw=2.5/><path d="M236 110V144" color=grey sw=4/>
          <arrow from=255,56 to=255,30 color=orange sw=4/><text x=284 y=46 bold color=orange>50 N</text><text x=193 y=46 bold color=blue>50 N</text>
          <repeat n=2><path d="M{37+i*179} 144h40l8 34h-56Z" fill=teal-mid/><text x={57+i*179} y=163 bold color=black>100 N</text></repeat>
          <text x=76 y=194>Fixed pulley</text><text x=236 y=194>Moving pulley</text>
  rope-strength:
    tap: A rope snaps if it is pulled harder than 400 N. Using it, could you lift a 600 N crate that hangs from one moving pulley?
    answer: Yes, each strand carries 300 N
    wrong:
      No, the rope carries all 600 N: The rope holds the pulley on both sides, so each side takes half.
      No, two strands make it 1,200 N: The strands share the weight. They do not each carry all of it.
    hint: How many strands rise from a moving pulley?
    why: Two strands share 600 N, so no part of the rope is pulled harder than 300 N.
  tackle:
    text: Why stop at two? Loop the same rope up and down through more pulleys, and you have a **block and tackle**. Count the strands that hold up the load, and divide. The end that you pull down on does not count, since it does not rise from the load.
    figure:
      alt: A 2,400 newton piano hangs from a bar held by one to six strands of the same rope. The strands share its weight equally, and the pull on the free end equals one share.
      caption: Friction and the weight of the pulleys are ignored.
      drawing:
        height: 226
        sliders:
          n: { label: Strands, min: 1, max: 6, step: 1, value: 2 }
        let: { free: 140 + (n+1)*14 }
        readouts: { Your pull: '{2400/n} N', Rope to lift 1 m: '{n} m' }
        svg: |
          <rect x=30 y=4 w=240 h=10 rx=2 fill=brown-mid/>
          <path d="M140 138L108 160M140 138L172 160" color=grey sw=1.5/>
          <rect x=98 y=158 w=84 h=60 rx=3 fill=#7A4A2B/><rect x=94 y=156 w=92 h=6 rx=2 fill=#96603A/><rect x=94 y=184 w=92 h=15 rx=2 fill=#96603A/><rect x=99 y=186 w=82 h=10 fill=white/><repeat n=13><rect if="i%7 != 2 and i%7 != 6" x={103+i*6} y=186 w=3 h=6 fill=black/></repeat><path d="M100 199v24M180 199v24" color=#96603A sw=5/><path d="M134 216h3M143 216h3" color=yellow-mid sw=3/>
          <repeat n=6><g if="i < n">
            <circle cx={free-14-i*28} cy="{i%2 == 0 ? 36 : 112}" r=13 fill=grey-mid/>
            <path d="M{free-i*28} {i%2 == 0 ? 36 : 112}a14 14 0 0 {i%2} -28 0V{i == n-1 ? (i%2 == 0 ? 136 : 14) : (i%2 == 0 ? 112 : 36)}" color=blue sw=2.5/>
            <path d="M{free-14-i*28} {i%2 == 0 ? 36 : 112}V{i%2 == 0 ? 14 : 136}" color=grey sw=3/>
          </g></repeat>
          <path d="M{140-n*14} 137h{n*28}" color=grey sw=5/>
          <path d="M{free} 36V84" color=orange sw=2.5/><arrow from={free},80 to={free},{96+48/n} color=orange sw=4/><text x={free+12} y=92 anchor=start bold color=orange>Pull</text>
  enough-strands:
    gap: You can pull with 500 N. To hoist this 2,400 N piano, you need at least ___ supporting strands.
    figure: tackle
    answer: 5
    accept: [five]
    hint: Add strands until one share is small enough.
    why: Four strands leave you 600 N, which is too much. Five leave 480 N.
  the-price:
    text: To raise the load by one metre, **every strand** must get one metre shorter. All that rope has to pass through your hands. So once again, what you gain in force you pay for in distance.
    formula:
      - \text{pull} &= \text{weight} \div \text{strands}
      - \text{rope pulled} &= \text{height} \times \text{strands}
    spoken: Pull equals weight divided by strands, and rope pulled equals height times strands
  third-floor:
    estimate: A sofa hangs from 6 strands of a block and tackle. How much rope must you pull to raise it to a window 9 m up?
    answer: 54
    unit: m
    tolerance: 0.03
    hint: Each strand shortens by the full height.
    why: Six strands each lose 9 m, so 54 m of rope piles up at your feet.
  hoists:
    match: Match each hoist to the pull needed on its rope. Ignore friction.
    answer: { 600 N on 4 strands: 150 N, "1,200 N on 6 strands": 200 N, 500 N on 2 strands: 250 N, 900 N on 3 strands: 300 N }
    hint: Find the share that one strand carries.
    why: The pulls are 150, 200, 250 and 300 N. The heaviest load is easier than the lightest, because six strands share it.
  crane:
    tap: A crane's motor winds in cable at a fixed speed. For a heavy job, the crew changes the hook from 2 strands to 8. How does the hook now rise?
    answer: At a quarter of the speed
    wrong:
      Four times as fast: That would give more force and more speed together, which no machine can do.
      At the same speed: Each metre of cable wound in is now shared among more strands.
    hint: How much cable must come in for each metre of lift?
    why: A metre of lift now takes 8 m of cable instead of 2 m. That is why the biggest loads creep upwards so slowly.
