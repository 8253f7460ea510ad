- id: periods
  keywords:
    - period|menstrual|pms|menstruation
  questions:
    - What should I eat during my period?
    - why do I gain weight and crave food before periods
    - periods me kya khana chahiye
  answer: >-
    Eat regular meals with iron-rich foods such as dal, chana and greens; no food is off limits,
    including curd and pickle. More hunger and 1–2 kg of water weight around a period are normal and
    pass in days. Gentle exercise can ease cramps. See a doctor for very heavy, very painful or
    irregular periods.
  source: practice

- id: missed_periods
  keywords:
    - period + miss|stop|irregular|late|not come|not get|skip|delay
  questions:
    - My periods have stopped or become irregular. Is it my diet?
    - missed periods after losing weight
    - periods time pe nahi aate
  answer: >-
    Diet can be the cause. Eating too little, losing weight fast or training very hard can stop
    periods, and so can pregnancy, PCOS and thyroid problems. Stop any deficit for now and see a
    doctor, particularly if you have missed three. It matters for your bones and general health.
  source: nhs

- id: menopause
  keywords:
    - menopause|perimenopause
  questions:
    - How should I eat during menopause?
    - weight gain after menopause
    - menopause me vajan badh raha hai
  answer: >-
    Around menopause, muscle and bone decline and fat shifts to the waist, so protein, calcium and
    strength training matter more. Aim for {proteinGoal} of protein and two or three servings of
    dairy, ragi or tofu a day. Caffeine, alcohol and spicy food can worsen hot flushes. Ask your
    doctor about vitamin D and treatment for symptoms.
  source: nhs
  diaryNutrient: proteinG

- id: fertility
  keywords:
    - fertility|conceive|sperm|testosterone|libido|ivf
  questions:
    - Which foods help fertility or testosterone?
    - diet when trying to conceive
    - testosterone kaise badhaye
  answer: >-
    No single food raises fertility or testosterone. A healthy weight, a varied diet, sleep,
    exercise, and avoiding tobacco and heavy drinking help most. Avoid crash diets and "booster"
    products. If you are planning a pregnancy, see a doctor first, including about folic acid.
  source: practice

- id: older_adults
  keywords:
    - elderly|senior|old age|grandmother|grandfather|older adult|after 60|old parent
  questions:
    - What should older people eat?
    - diet for senior citizens
    - buzurgon ko kya khana chahiye
  answer: >-
    Older people need fewer calories but at least as much protein, calcium and B12. Soft foods such
    as dal, khichdi, curd, milk and paneer at each meal help, with fruit, vegetables and regular
    fluids, since thirst fades. Light strength exercise protects against falls. Unplanned weight
    loss needs a doctor.
  source: icmrGuidelines

- id: serious_illness
  keywords:
    - cancer|chemo|chemotherapy|surgery|operation|tuberculosis|tb|hiv|transplant|bariatric|liposuction|epilepsy|pancreatitis|fracture|asthma|injury
  questions:
    - What should I eat after surgery or during a serious illness?
    - can diet cure cancer
    - is weight loss surgery right for me
    - operation ke baad kya khaye
  answer: >-
    That needs your own doctor or a clinical dietitian, and Katori's targets may not apply. No diet
    cures a serious illness or replaces treatment. Recovery usually needs enough energy and protein,
    so do not diet unless your medical team asks you to, and tell them about any supplement or
    herbal product.
  source: practice
