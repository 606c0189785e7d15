takeaway: Decimals carry place value on into tenths and hundredths, and dividing a fraction's top by its bottom turns it into one.
keywords: [decimals, decimal point, tenths, hundredths, fraction to decimal, recurring, number line, compare decimals]
steps:
  long-jump:
    title: Who jumped farther?
    text: One athlete jumps 6.5 metres and another jumps 6.38. Thirty-eight is a lot more than five. Who wins?
    reveal: "**The 6.5.** The digits after the point are not a whole number. That 5 counts much bigger pieces than the 38 does."
    icon: sports-medal
  zoom:
    text: Cut the stretch from 0 to 1 into ten **tenths**. The first digit after the point says how many you have passed. Now magnify the next tenth and cut it into ten **hundredths**. The second digit counts those. Each new digit zooms in ten times.
    figure:
      alt: A number line from 0 to 1 marked in tenths. The tenth that holds the chosen number is magnified below and marked in hundredths.
      drawing:
        height: 166
        sliders:
          tenths: { label: First digit, min: 0, max: 9, step: 1, value: 3 }
          hundredths: { label: Second digit, min: 0, max: 9, step: 1, value: 8 }
        readouts: { Number: '0.{tenths}{hundredths}' }
        svg: |
          <text x=20 y=14 bold>0</text><text x=160 y=14 color=muted>0.5</text><text x=300 y=14 bold>1</text>
          <path d="M{20 + tenths*28} 38 h28 L300 116 H20Z" fill=blue-soft/>
          <path d="M20 38 H300"/><path d="M20 116 H300" color=blue/>
          <repeat n=11><path d="M{20 + i*28} 31 v14" sw=1.5/><path d="M{20 + i*28} 110 v12" color=blue sw=1.5/></repeat>
          <text x=20 y=134 color=blue bold>{fixed(tenths/10, 1)}</text><text x=300 y=134 color=blue bold>{fixed((tenths + 1)/10, 1)}</text>
          <circle cx={20 + tenths*28 + hundredths*2.8} cy=38 r=4 fill=orange/><circle cx={20 + hundredths*28} cy=116 r=7 fill=orange/>
          <text x={22 + hundredths*28} y=154 bold size=16 color=orange>0.{tenths}{hundredths}</text>
  halfway:
    gap: The number exactly halfway between 0.7 and 0.8 is ___.
    figure: zoom
    answer: "0.75"
    accept: [".75"]
    hint: Magnify that tenth and walk to its middle.
    why: The stretch from 0.70 to 0.80 holds ten hundredths, so the middle is five along. Between any two decimals there is always room for another.
  order-decimals:
    sort: Order these masses.
    answer: [0.09 kg, 0.125 kg, 0.3 kg, 0.31 kg, 0.8 kg]
    ends: [Lightest, Heaviest]
    hint: Compare the tenths first. Look farther right only to break a tie.
    why: Pad them to the same length and they read 0.090, 0.125, 0.300, 0.310 and 0.800. A longer decimal need not be a larger one.
  hundred-square:
    title: From a fraction to a decimal
    text: A fraction is a division waiting to be done. To find 1/4, share a square of 100 hundredths among four people. Each gets two full tenths. The last two tenths break into 20 hundredths, which is five more each.
    formula: \frac{1}{4} = 1 \div 4 = 0.25
    spoken: One quarter equals one divided by four, which is nought point two five
    figure:
      alt: A ten by ten square shared among four colours. Each colour has two full columns and five small squares.
      drawing:
        height: 166
        let: { hues: [orange-mid, blue-soft, green-soft, purple-soft] }
        svg: |
          <repeat n=8><rect x={84 + i*15} y=8 w=13.5 h=148.5 rx=2 fill={hues[floor(i/2)]}/></repeat>
          <repeat n=20><rect x={219 - floor(i/10)*15} y={8 + i%10*15} w=13.5 h=13.5 rx=2 fill={hues[floor(i/5)]}/></repeat>
          <rect x=81 y=5 w=154.5 h=154.5 rx=4 sw=1.5/>
          <label x=36 y=60 to=98,82 color=orange bold>2 tenths</label><label x=279 y=70 to=226,45 w=78 color=orange bold>5<br/>hundredths</label>
  twins:
    match: Match each fraction to its decimal.
    answer: { 1/5: "0.2", 1/2: "0.5", 1/20: "0.05", 3/4: "0.75", 1/50: "0.02" }
    hint: Share out 100 hundredths in each case.
    why: Sharing 100 hundredths among 5, 2, 20 and 50 gives 20, 50, 5 and 2 of them. Three quarters is three lots of 25.
  thirds:
    title: A share that never ends
    text: Share ten tenths among three people. Each gets 3, with one left over. Cut that into ten hundredths, and each gets 3, with one left over. When does it stop?
    reveal: "**Never.** 1/3 is 0.333… for ever. Ten is 2 × 5, so only shares built from 2s and 5s come out exactly."
  which-ends:
    tap: Which of these fractions has a decimal that comes to an end?
    answer: 1/8
    wrong:
      1/6: It is even, but 6 is 2 × 3. That 3 leaves a remainder for ever, giving 0.1666…
      1/9: Sharing ten among nine always leaves one over, giving 0.111…
      1/15: 15 is 3 × 5. The 5 is fine, but the 3 gives 0.0666…
    hint: Break each bottom number into primes and compare them with the primes in ten.
    why: 8 is 2 × 2 × 2, so three cuts into ten are enough. 1,000 thousandths shared among 8 is exactly 0.125.
  ferry-crossing:
    estimate: A ferry crossing takes 0.4 hours. How many minutes is that?
    answer: 24
    unit: minutes
    tolerance: 0.04
    hint: The digit after the point counts tenths. How long is a tenth of an hour?
    why: A tenth of 60 minutes is 6 minutes, so four tenths is 24. Decimals always cut into ten, even when clocks do not.
