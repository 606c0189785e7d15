takeaway: An argument is valid when its premises could not be true with its conclusion false, and sound when those premises really are true as well.
keywords: [valid, sound, logic, syllogism, deduction, proof, true, follows, Aristotle]
steps:
  penguins:
    title: Where is the mistake?
    icon: penguin
    text: All birds can fly. Penguins are birds. So penguins can fly. The ending is plainly false. Which step of the **reasoning** went wrong?
    reveal: "**None.** The reasoning is perfect. If all birds could fly, penguins could. The trouble is in the first premise."
  circles:
    text: Draw "all birds can fly" as one circle inside another, and put the penguins inside the birds. They cannot help landing among the fliers. An argument is **valid** when there is no way for its premises to be true and its conclusion false.
    figure:
      alt: A small circle of penguins lies inside a circle of birds, which lies inside a circle of things that fly.
      caption: The world as the premises describe it.
      drawing:
        height: 176
        svg: |
          <ellipse cx=160 cy=88 rx=150 ry=82 color=blue/><text x=160 y=24 bold color=blue>Things that fly</text>
          <icon name=airplane x=274 y=74 size=32/><icon name=butterfly x=256 y=122 size=28/>
          <ellipse cx=132 cy=100 rx=100 ry=58 color=green/><text x=176 y=72 bold color=green>Birds</text><icon name=parrot x=188 y=112 size=36/>
          <circle cx=100 cy=102 r=42 color=orange/><icon name=penguin x=100 y=88 size=34/><text x=100 y=118 bold color=orange>Penguins</text>
  nonsense:
    gap: All glimps are frobs, and no frob can swim. It follows that ___ can swim.
    answer: no glimp
    wrong: [every glimp, at least one glimp]
    hint: Draw one circle inside another, and keep the swimmers outside both.
    why: The glimps sit inside the frobs, who are all shut out from the swimmers. You needed no idea what the words mean, because this argument is valid by its shape alone.
  cats:
    title: True, true, true, and still bad
    text: All cats are animals. Some animals have whiskers. So some cats have whiskers. Every line is true, but does the last one **follow**? Forget what you know about cats. Move their circle anywhere that the premises allow, and see whether the conclusion survives.
    figure:
      alt: Inside a large region of animals is a fixed circle of whiskered things. A circle of cats can slide to five positions, all among the animals. It lies inside the whiskered circle at 1, overlaps it at 2 to 4, and is clear of it at 5.
      drawing:
        height: 166
        sliders:
          position: { label: Position of the cats, min: 1, max: 5, step: 1, value: 1 }
        let: { centres: [126, 152, 172, 192, 256] }
        readouts: { Premises: both true, Conclusion: "{position < 5 ? 'true' : 'false'}" }
        svg: |
          <rect x=6 y=6 w=308 h=154 rx=44 color=blue/><text x=250 y=26 bold color=blue>Animals</text>
          <ellipse cx=100 cy=84 rx=76 ry=64 color=green/><text x=98 y=42 bold color=green>Whiskered</text>
          <circle cx={centres[position-1]} cy=96 r=35 fill=orange-mid fill-opacity=0.35 stroke=orange/><text x={centres[position-1]} y=96 bold halo>Cats</text>
  break-it:
    tap: '"All cats are animals. Some animals have whiskers. So some cats have whiskers." Which position in the picture settles whether this is valid?'
    figure: cats
    answer: Position 5, which shows that it is invalid
    wrong:
      Position 1, which shows that it is valid: One case in which it works is not enough. A valid argument works in every case.
      Position 3, which shows that it is partly valid: Validity is a guarantee, so it does not come in parts.
    hint: Hunt for true premises together with a false conclusion.
    why: At position 5 both premises hold and the conclusion fails. Swap "whiskers" for "feathers", and the same reasoning gives you feathered cats.
  sound:
    text: So an argument faces two separate tests. Does the conclusion follow? And are the premises true? One that passes both is called **sound**, and its conclusion has to be true. One that fails either test has proved nothing, though its conclusion may still be true by luck.
    icon: check-mark-button
  verdicts:
    match: Match each argument to its report.
    answer:
      Ants are insects. Insects are animals. So ants are animals.: Valid, with true premises
      Ants are fish. Fish have gills. So ants have gills.: Valid, with a false premise
      Ants are animals. Cows are animals. So ants are cows.: Invalid, with true premises
      Ants are plants. Oaks are plants. So ants are oaks.: Invalid, with a false premise
    hint: Run the tests separately. First pretend that the premises are true, then ask whether they are.
    why: In the valid pair, each group nests inside the next. In the invalid pair, two groups merely sit inside the same larger one, where they need not touch.
  fight-back:
    tap: A friend gives you an argument that is certainly valid. You are certain that its conclusion is false. What must you believe?
    answer: At least one premise is false
    wrong:
      Every one of the premises is false: One false premise is enough to let a false conclusion through.
      The premises might all be true: Then, since the argument is valid, the conclusion would be true too.
    hint: Which combination does validity rule out?
    why: A valid argument offers you a choice between accepting its conclusion and giving up a premise. Much of philosophy is the hunt for which premise has to go.
