takeaway: Hinged panels far from a plane's centre make it pitch, roll and yaw, and it turns by rolling so that part of its lift pulls sideways.
keywords: [pitch, roll, yaw, aileron, elevator, rudder, bank, turn, steer a plane, tail]
steps:
  three-ways:
    title: Steering with nothing to grip
    text: A plane can rotate in three ways. It can **pitch** its nose up or down, **roll** one wing down, or **yaw** its nose left or right. Each has its own hinged panel, set far from the centre so that a small force has plenty of leverage.
    figure:
      alt: A plane seen from above and behind. Ailerons lie on the back edges of the wing tips, elevators on the back of the flat tail, and the rudder on the back of the upright fin.
      drawing:
        height: 214
        svg: |
          <path d="M14 56L150 40H170L306 56V76L170 84H150L14 76Z" fill=grey-mid/>
          <path d="M20 66L84 69V80.500L20 76.500ZM300 66L236 69V80.500L300 76.500Z" fill=orange-mid/>
          <path d="M104 166L156 154H164L216 166V184H104Z" fill=grey-mid/><path d="M104 174H154V186H104ZM166 174H216V186H166Z" fill=teal-mid/>
          <path d="M160 8Q176 10 176 56L164 184H156L144 56Q144 10 160 8Z" fill=grey-mid/><path d="M160 8Q176 10 176 56L164 184H156L144 56Q144 10 160 8Z" fill=white opacity=0.3/>
          <ellipse cx=160 cy=48 rx=9 ry=17 fill=blue-mid/><path d="M136 8H184" sw=3/>
          <path d="M160 138L176 116L178 132L160 170Z" fill=grey-mid/><path d="M160 138L176 116L178 132L160 170Z" fill=black opacity=0.3/><path d="M160 170L178 132L180 148L160 188Z" fill=purple-mid/>
          <label x=52 y=114 to=52,74 color=orange><b>Ailerons</b><br/>roll</label><label x=48 y=186 to=118,180 color=teal><b>Elevators</b><br/>pitch</label><label x=258 y=130 to=175,148 color=purple><b>Rudder</b><br/>yaw</label>
  rule:
    text: All three obey one rule. Swing a panel's back edge one way and it deflects the air that way, so that part of the plane is pushed the **opposite** way. The plane then pivots about its centre of gravity, near the wings, like a see-saw.
    figure:
      alt: A slice through a wing with a hinged panel at the back. When the panel swings down, air leaves downwards and the extra force is upwards, and the reverse when it swings up.
      drawing:
        height: 150
        sliders:
          swing: { label: Panel swung down by, min: -25, max: 25, step: 5, value: 20, unit: ° }
        svg: |
          <path d="M50 75C50 54 120 54 190 67V83C120 96 50 96 50 75Z" fill=grey-mid/>
          <path transform="translate(194 75) rotate({swing})" d="M0 -8L58 0L0 8A8 8 0 0 1 0 -8Z" fill=teal-mid/><circle cx=194 cy=75 r=2.5 fill=ink/>
          <g color=blue sw=1.5><arrow d="M6 60C60 36 140 42 196 54Q240 {62+swing*0.6} 306 {62+swing*1.9}"/><arrow d="M6 90C60 114 140 108 196 96Q240 {88+swing*0.6} 306 {88+swing*1.9}"/></g>
          <g if="swing != 0"><arrow from=150,75 to=150,{75-sign(swing)*12-swing*2.2} color=green sw=4/><text x=98 y={75-sign(swing)*54} bold color=green>Extra force</text></g>
  moves:
    match: Match each movement to what the plane does.
    answer:
      Elevators swing up: Nose rises
      Elevators swing down: Nose drops
      Left aileron up, right aileron down: Left wing drops
      Left aileron down, right aileron up: Right wing drops
    hint: Find which way that part of the plane is pushed, then pivot about the middle.
    why: Raised elevators push the tail down, which lifts the nose. A raised aileron pushes its wing down, while the lowered one lifts the other wing.
  engine-out:
    estimate: One of a jet's two engines fails. The other pushes with 90 kN, 6 m from the centre line, and yaws the plane. What side force must the fin and rudder give, 18 m behind the centre of gravity?
    answer: 30
    unit: kN
    tolerance: 0.03
    hint: The two moments, force × distance, must cancel.
    why: 90 × 6 = 540 kN m, and 540 ÷ 18 = 30 kN. This emergency is a main reason why airliners have such tall fins.
  bank:
    text: The rudder looks like the way to turn, but it mostly makes a plane skid along crabwise. Turning needs a big sideways force, and the biggest force available is lift. So the pilot rolls. Part of the lift now pulls sideways, and the total must grow to keep holding the weight.
    figure:
      alt: A plane seen from behind in a level turn. As it banks further, its lift arrow tilts and lengthens, so that the upward part always matches the weight while the sideways part grows.
      drawing:
        height: 196
        sliders:
          bank: { label: Bank, min: 0, max: 70, step: 5, value: 30, unit: ° }
        let: { tipX: 110 + 66*tand(bank) }
        readouts: { Lift needed: '{fixed(1/cosd(bank), 2)} × weight' }
        svg: |
          <path d="M110 104V38H300" color=line dashed sw=1.2/>
          <g transform="translate(110 104) rotate({bank})" fill=grey-mid><path d="M-90 -6L0 0L90 -6V-3L0 9L-90 -3ZM-2 -8L0 -38L2 -8ZM-30 -10L0 -8L30 -10L0 -3Z"/><circle cx=0 cy=0 r=12/><circle cx=-32 cy=11 r=7/><circle cx=32 cy=11 r=7/></g>
          <arrow from=110,104 to=110,170 color=purple sw=3/><text x=86 y=184 color=purple bold>Weight</text>
          <arrow from=110,104 to={tipX},38 color=green sw=3/><text x={tipX+10} y=58 anchor=start color=green bold if="bank < 70">Lift</text>
          <g if="bank > 5"><arrow from=110,30 to={tipX},30 color=orange sw=3/><text x=110 y=14 anchor=start color=orange bold>Turning force</text></g>
  double:
    gap: In a level turn, the wings must lift twice the plane's weight when the bank reaches ___°.
    figure: bank
    answer: 60
    accept: [sixty]
    hint: Only the upward part of the lift, L × cos θ, holds the weight.
    why: Only the upward part of the lift holds the weight. Since cos 60° = ½, the lift must double. Everyone aboard feels twice as heavy. Airliners keep to about 25°, where you gain only a tenth.
  sinking-turn:
    tap: A learner rolls into a steep bank, without changing the speed or the angle of attack. What happens?
    answer: It turns and loses height
    wrong:
      It turns and holds its height: The lift is no bigger, and some of it now points sideways. Too little is left to match the weight.
      It flies straight on, tilted: Tilted lift has a sideways part, and that bends the path.
      It turns and climbs: Banking adds no lift. It only redirects what there was.
    hint: The lift keeps its size but changes direction.
    why: The upward part of the lift drops below the weight. So a pilot eases the elevators up during a turn, to raise the angle of attack and make more lift.
  turn:
    timeline: Ailerons keep a plane rolling for as long as they are deflected. Order the stages of a left turn.
    answer:
      Left aileron up, to start the roll: 0 s
      Ailerons centred, circling at a steady bank: 3 s
      Right aileron up, to undo the roll: 30 s
      Ailerons centred, wings level on the new heading: 33 s
    hint: Unlike a car's steering wheel, centring the control does not end the turn.
    why: One input sets the bank, and the tilted lift does the turning. It takes an opposite input to level the wings again. The times are examples.
